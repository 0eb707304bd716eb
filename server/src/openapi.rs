//! The parts of the OpenAPI document that no single handler declares.

use heck::ToLowerCamelCase;
use utoipa::OpenApi as _;
use utoipa::openapi::extensions::Extensions;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};
use crate::limits;

#[derive(utoipa::OpenApi)]
#[openapi(info(title = "Piyola API"), components(schemas(Problem)))]
struct BaseDocument;

/// Adds the API's description, the `session` scheme, `x-limits` and every operation's error response.
pub fn complete_document(routes: OpenApi) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(routes);
    document.info.license = None;

    let limits: serde_json::Value = limits::ALL
        .iter()
        .map(|(name, value)| (name.to_lower_camel_case(), *value))
        .collect();
    document.extensions = Some(Extensions::from_iter([("x-limits", limits)]));

    let components = document.components.get_or_insert_default();
    components.add_security_scheme(
        "session",
        SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
    );
    let problem_response = ResponseBuilder::new()
        .description("The request was refused and changed nothing")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        );
    components
        .responses
        .insert("Problem".to_owned(), problem_response.into());

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            for status in ["4XX", "503"] {
                responses.insert(status.to_owned(), Ref::from_response_name("Problem").into());
            }
        }
    }
    document
}
