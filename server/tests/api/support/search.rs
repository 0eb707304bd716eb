use axum_test::TestRequest;
use serde_json::{Value, json};

use super::json::{collect_field, read_json};
use super::restaurants::TestRestaurant;
use super::test_app::TestApp;

impl TestApp {
    /// Creates an approved restaurant whose menu has one item per entry of `item_names`.
    pub async fn create_restaurant_with_items(
        &self,
        overrides: Value,
        item_names: &[&str],
    ) -> TestRestaurant<'_> {
        let restaurant = self.create_approved_restaurant(overrides).await;
        let section_id = restaurant.create_section("Menyu").await;
        for name in item_names {
            restaurant
                .create_item(&section_id, json!({ "name": name }))
                .await;
        }
        restaurant
    }

    pub fn get_search(&self, text: &str) -> TestRequest {
        self.diner.get("/restaurants").add_query_param("q", text)
    }

    /// Returns the names of the restaurants that `text` finds.
    pub async fn search_names(&self, text: &str) -> Vec<Value> {
        collect_field(&read_json(self.get_search(text)).await["items"], "name")
    }
}
