//! The values that the templates show.

use askama::Template;
use chrono::Weekday;
use sea_orm::{ConnectionTrait, EntityTrait, Iterable};
use uuid::Uuid;

use super::strings::{Strings, get_strings};
use crate::config::Origin;
use crate::entities::restaurant::{self, WeeklyHours};
use crate::entities::{category, city};
use crate::error::{ApiError, ApiResult};
use crate::language::Language;
use crate::menus::{MenuSection, load_menu};
use crate::restaurants::queries::find_restaurant;

pub struct PageOptions {
    pub language: Language,
    /// Holds only ASCII letters and digits.
    pub table_token: Option<String>,
}

impl PageOptions {
    fn list_language_links(&self) -> Vec<LanguageLink> {
        let token_parameter = self.format_token_parameter('&');
        let links = Language::iter()
            .map(get_strings)
            .map(|strings| LanguageLink {
                url: format!("?language={}{token_parameter}", strings.language_code),
                strings,
            });
        links.collect()
    }

    fn format_token_parameter(&self, separator: char) -> String {
        let token = self.table_token.as_ref();
        token.map_or_else(String::new, |token| format!("{separator}t={token}"))
    }
}

struct LanguageLink {
    url: String,
    strings: &'static Strings,
}

#[derive(Template)]
#[template(path = "web_menu/not_found.html", whitespace = "minimize")]
pub struct NotFoundPage {
    strings: &'static Strings,
    language_links: Vec<LanguageLink>,
}

impl NotFoundPage {
    pub fn new(options: &PageOptions) -> Self {
        Self {
            strings: get_strings(options.language),
            language_links: options.list_language_links(),
        }
    }
}

#[derive(Template)]
#[template(path = "web_menu/menu.html", whitespace = "minimize")]
pub struct MenuPage {
    strings: &'static Strings,
    language_links: Vec<LanguageLink>,
    public_url: String,
    app_url: String,
    restaurant: restaurant::Model,
    category_name: String,
    address: String,
    /// Monday first; empty when the hours are unknown.
    days: Vec<Day>,
    today_index: usize,
    /// The sections that have items.
    sections: Vec<MenuSection>,
}

struct Day {
    name: &'static str,
    hours: String,
}

impl MenuPage {
    /// `id` is an approved restaurant's, so its required fields are set.
    pub async fn load(
        snapshot: &impl ConnectionTrait,
        id: Uuid,
        options: &PageOptions,
        today: Weekday,
        public_url: &Origin,
    ) -> ApiResult<Self> {
        let restaurant = find_restaurant(snapshot, id).await?;
        let category =
            category::Entity::find_by_id(restaurant.category_id.clone().unwrap_or_default())
                .one(snapshot)
                .await?
                .ok_or(ApiError::NotFound)?;
        let city = city::Entity::find_by_id(restaurant.city_id.clone().unwrap_or_default())
            .one(snapshot)
            .await?
            .ok_or(ApiError::NotFound)?;
        let mut sections = load_menu(snapshot, id).await?;
        sections.retain(|section| !section.items.is_empty());

        let strings = get_strings(options.language);
        let address_parts = [
            restaurant.address.as_deref(),
            restaurant.district.as_deref(),
            city.names.get_text(options.language),
        ];
        Ok(Self {
            strings,
            language_links: options.list_language_links(),
            public_url: public_url.0.clone(),
            app_url: format!("piyola://r/{id}{}", options.format_token_parameter('?')),
            category_name: category
                .names
                .get_text(options.language)
                .unwrap_or_default()
                .to_owned(),
            address: Vec::from_iter(address_parts.into_iter().flatten()).join(", "),
            days: restaurant
                .hours
                .as_ref()
                .map_or_else(Vec::new, |hours| list_days(hours, strings)),
            today_index: today.num_days_from_monday() as usize,
            sections,
            restaurant,
        })
    }
}

fn list_days(hours: &WeeklyHours, strings: &Strings) -> Vec<Day> {
    let week = [
        &hours.mon, &hours.tue, &hours.wed, &hours.thu, &hours.fri, &hours.sat, &hours.sun,
    ];
    let days = strings
        .weekdays
        .into_iter()
        .zip(week)
        .map(|(name, intervals)| Day {
            name,
            hours: strings.format_intervals(intervals),
        });
    days.collect()
}
