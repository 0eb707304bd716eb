//! Writes `search_documents`, from which triggers maintain the FTS5 index.

use sea_orm::{
    ConnectionTrait, DatabaseTransaction, EntityTrait, QueryOrder, QuerySelect, raw_sql,
};
use serde_json::json;
use uuid::Uuid;

use super::text::{create_search_key, get_rules_version};
use crate::database::Database;
use crate::entities::{category, menu_item, menu_section, restaurant};
use crate::error::ApiResult;
use crate::menus::select_items;
use crate::restaurants::queries::find_restaurant;

/// Indexes `restaurant` with the menu that `transaction` sees. An unchanged document is not rewritten.
pub async fn index_restaurant(
    transaction: &DatabaseTransaction,
    restaurant: &restaurant::Model,
) -> ApiResult<()> {
    let items: Vec<(Uuid, String, i32)> = select_items(&[restaurant.id])
        .select_only()
        .columns([
            menu_item::Column::Id,
            menu_item::Column::Name,
            menu_item::Column::PriceUzs,
        ])
        .order_by_asc(menu_section::Column::Position)
        .order_by_asc(menu_item::Column::Position)
        .into_tuple()
        .all(transaction)
        .await?;
    let item_ids: Vec<u8> = items.iter().flat_map(|(id, ..)| id.into_bytes()).collect();
    let item_keys: String = items
        .iter()
        .map(|(_, name, _)| create_search_key(name) + "\n")
        .collect();
    let item_values: String = items
        .iter()
        .map(|(_, name, price_uzs)| json!([name, price_uzs]).to_string() + "\n")
        .collect();
    let name_key = create_search_key(&restaurant.name);
    let details_key = create_details_key(transaction, restaurant).await?;
    let rules_version = get_rules_version();
    let restaurant = restaurant.clone();

    let statement = raw_sql!(
        Sqlite,
        "INSERT INTO search_documents (
             restaurant_id, rules_version, rating_tenths, category_id, city_id,
             name_key, details_key, item_keys, item_ids, item_values
         ) VALUES (
             {restaurant.id}, {rules_version}, {restaurant.rating_tenths}, {restaurant.category_id},
             {restaurant.city_id}, {name_key}, {details_key}, {item_keys}, {item_ids}, {item_values}
         )
         ON CONFLICT (restaurant_id) DO UPDATE
         SET (rules_version, category_id, city_id, name_key, details_key, item_keys, item_ids, item_values) = (
             excluded.rules_version, excluded.category_id, excluded.city_id, excluded.name_key,
             excluded.details_key, excluded.item_keys, excluded.item_ids, excluded.item_values
         )
         WHERE (rules_version, category_id, city_id, name_key, details_key, item_ids, item_values) IS NOT (
             excluded.rules_version, excluded.category_id, excluded.city_id, excluded.name_key,
             excluded.details_key, excluded.item_ids, excluded.item_values
         )"
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}

/// Indexes every restaurant that has no document of the current rules version.
pub async fn index_outdated_restaurants(database: &Database) -> ApiResult<()> {
    let transaction = database.begin_write().await?;
    let rules_version = get_rules_version();
    let statement = raw_sql!(
        Sqlite,
        "SELECT id FROM restaurants WHERE id NOT IN (
             SELECT restaurant_id FROM search_documents WHERE rules_version = {rules_version}
         )"
    );
    for row in transaction.query_all_raw(statement).await? {
        let restaurant = find_restaurant(&transaction, row.try_get_by_index(0)?).await?;
        index_restaurant(&transaction, &restaurant).await?;
    }
    Ok(transaction.commit().await?)
}

/// Returns the key of the district and of the category's name in every language.
async fn create_details_key(
    transaction: &DatabaseTransaction,
    restaurant: &restaurant::Model,
) -> ApiResult<String> {
    let mut texts = vec![restaurant.district.clone()];
    if let Some(id) = &restaurant.category_id
        && let Some(category) = category::Entity::find_by_id(id).one(transaction).await?
    {
        let names = category.names;
        texts.extend([names.kaa, names.uz, names.ru, names.en]);
    }
    Ok(texts
        .iter()
        .flatten()
        .map(|text| create_search_key(text))
        .collect())
}
