use piyola_server::config::Config;

use crate::support::build_variables;

fn get_error_message(name: &str, value: &str) -> String {
    let result = Config::from_variables(&build_variables(&[(name, value)]));
    result.err().unwrap().to_string()
}

#[test]
fn blank_required_variable_is_named() {
    assert_eq!(get_error_message("SMTP_URL", " "), "SMTP_URL is not set");
}

#[test]
fn invalid_variable_is_named() {
    for (name, value) in [
        ("BIND_ADDRESS", "8080"),
        ("PUBLIC_URL", "https://piyola.test/menu"),
        ("MAIL_FROM", "Piyola"),
        ("RATE_LIMIT_PER_MINUTE", "0"),
        ("CORS_ALLOWED_ORIGINS", "*"),
        ("TRUSTED_PROXIES", "127.0.0.1, proxy"),
        ("ANDROID_CERT_FINGERPRINTS", "AB:CD"),
    ] {
        let message = get_error_message(name, value);
        assert!(
            message.starts_with(&format!("{name} is invalid")),
            "{message}"
        );
    }
}

#[test]
fn public_url_loses_its_trailing_slash() {
    let variables = build_variables(&[("PUBLIC_URL", "https://piyola.test/")]);

    let config = Config::from_variables(&variables).unwrap();

    assert_eq!(config.public_url.0, "https://piyola.test");
}
