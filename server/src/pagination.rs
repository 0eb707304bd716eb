//! List responses, and keyset pagination with opaque cursors.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use garde::Validate;
use sea_orm::sea_query::{Expr, ExprTrait, IntoValueTuple};
use sea_orm::{
    ConnectionTrait, EntityTrait, IntoSimpleExpr, Order, PartialModelTrait, QueryFilter,
    QueryOrder, QuerySelect, Select,
};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::error::{ApiError, ApiResult};
use crate::limits::PAGE_MAX_SIZE;
use crate::validation::{Violation, check_range};

const DEFAULT_PAGE_SIZE: u32 = 50;

#[derive(Serialize, ToSchema)]
pub struct List<T> {
    pub items: Vec<T>,
}

impl<T> List<T> {
    pub fn from_rows(rows: Vec<impl Into<T>>) -> Self {
        Self {
            items: rows.into_iter().map(Into::into).collect(),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    /// `null` on the last page.
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CountedPage<T> {
    items: Vec<T>,
    /// `null` on the last page.
    #[schema(required)]
    next_cursor: Option<String>,
    /// The number of entries on all pages.
    total_count: u64,
}

impl<T> CountedPage<T> {
    pub fn new(page: Page<T>, total_count: u64) -> Self {
        Self {
            items: page.items,
            next_cursor: page.next_cursor,
            total_count,
        }
    }
}

/// A total order of `Row`s, from which a query can continue after any row.
pub struct Keyset<Row, Key> {
    columns: Vec<Expr>,
    order: Order,
    get_sort_key: fn(&Row) -> Key,
}

impl<Row, Key: IntoValueTuple> Keyset<Row, Key> {
    /// `get_sort_key` returns a row's values of `columns`, the last of which must be unique.
    pub fn new(
        columns: impl IntoIterator<Item: IntoSimpleExpr>,
        order: Order,
        get_sort_key: fn(&Row) -> Key,
    ) -> Self {
        let columns = columns
            .into_iter()
            .map(IntoSimpleExpr::into_simple_expr)
            .collect();
        Self {
            columns,
            order,
            get_sort_key,
        }
    }

    pub fn get_sort_key(&self, row: &Row) -> Key {
        (self.get_sort_key)(row)
    }

    /// Sorts `query` and restricts it to the rows after `last_key`.
    pub fn select_after<E: EntityTrait>(
        &self,
        mut query: Select<E>,
        last_key: Option<Key>,
    ) -> Select<E> {
        for column in &self.columns {
            query = query.order_by(column.clone(), self.order.clone());
        }
        let Some(last_key) = last_key else {
            return query;
        };
        // SQLite seeks in an index for a row-value comparison, but not for the equivalent chain
        // of ORs that SeaORM's `cursor_by` writes.
        let columns = Expr::tuple(self.columns.clone());
        let values = Expr::tuple(last_key.into_value_tuple().into_iter().map(Expr::val));
        query.filter(match self.order {
            Order::Desc => columns.lt(values),
            _ => columns.gt(values),
        })
    }
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The page size: 50 by default, 200 at most.
    #[garde(inner(custom(check_range(1, PAGE_MAX_SIZE))))]
    limit: Option<u32>,
    /// The cursor of the previous response.
    #[garde(skip)]
    cursor: Option<String>,
}

impl PageQuery {
    pub fn get_page_size(&self) -> usize {
        self.limit.unwrap_or(DEFAULT_PAGE_SIZE) as usize
    }

    /// One more than the page size: the extra row shows that another page follows.
    pub fn get_row_limit(&self) -> u64 {
        self.get_page_size() as u64 + 1
    }

    /// Returns the sort key of the previous page's last row.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let json = BASE64_URL_SAFE_NO_PAD.decode(cursor).unwrap_or_default();
        serde_json::from_slice(&json)
            .map(Some)
            .map_err(|_| ApiError::for_field("cursor", Violation::Invalid))
    }

    /// Fetches the requested page of `query` in the order of `keyset`, with the columns of `Row`.
    pub async fn fetch_page<E, Row, T, Key>(
        &self,
        database: &impl ConnectionTrait,
        query: Select<E>,
        keyset: Keyset<Row, Key>,
    ) -> ApiResult<Page<T>>
    where
        E: EntityTrait,
        Row: PartialModelTrait + Into<T>,
        Key: IntoValueTuple + Serialize + DeserializeOwned,
    {
        let query = keyset.select_after(query, self.decode_cursor()?);
        let rows = query
            .limit(self.get_row_limit())
            .into_partial_model()
            .all(database)
            .await?;
        Ok(self.build_page(rows, keyset.get_sort_key))
    }

    /// Builds the page from `rows`, which were fetched with `get_row_limit`.
    pub fn build_page<Row: Into<T>, T, Key: Serialize>(
        &self,
        mut rows: Vec<Row>,
        get_sort_key: impl Fn(&Row) -> Key,
    ) -> Page<T> {
        let has_more = rows.len() > self.get_page_size();
        rows.truncate(self.get_page_size());
        let last_row = rows.last().filter(|_| has_more);
        Page {
            next_cursor: last_row.map(|row| encode_cursor(&get_sort_key(row))),
            items: List::from_rows(rows).items,
        }
    }
}

pub fn encode_cursor(sort_key: &impl Serialize) -> String {
    BASE64_URL_SAFE_NO_PAD.encode(serde_json::json!(sort_key).to_string())
}
