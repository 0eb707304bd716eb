//! Input limits. The OpenAPI document publishes them, and the app's forms read them from there.
//! A length counts Unicode code points.

/// Declares each limit as a constant and lists them all in `ALL`.
macro_rules! declare_limits {
    ($($name:ident = $value:expr;)*) => {
        $(pub const $name: usize = $value;)*

        pub const ALL: &[(&str, usize)] = &[$((stringify!($name), $name)),*];
    };
}

declare_limits! {
    ADDRESS_MAX_LENGTH = 200;
    CHOICE_OPTION_MAX_COUNT = 8;
    CHOICE_OPTION_MAX_LENGTH = 60;
    CHOICE_OPTION_MIN_COUNT = 2;
    COMMENT_MAX_LENGTH = 1_000;
    DISTRICT_MAX_LENGTH = 80;
    ITEM_DESCRIPTION_MAX_LENGTH = 500;
    ITEM_MAX_COUNT = 2_000;
    ITEM_NAME_MAX_LENGTH = 120;
    MENU_FILE_MAX_BYTES = 5 * 1024 * 1024;
    MENU_FILE_MAX_ROW_COUNT = 5_000;
    MENU_FILE_MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
    PAGE_MAX_SIZE = 200;
    PASSWORD_MAX_BYTES = 71;
    PASSWORD_MIN_LENGTH = 8;
    PHOTO_MAX_BYTES = 12 * 1024 * 1024;
    PHOTO_MAX_COUNT = 10;
    PHOTO_MAX_MEGAPIXELS = 50;
    PRICE_MAX_UZS = 100_000_000;
    PROMPT_MAX_LENGTH = 200;
    QUESTION_ID_MAX_LENGTH = 64;
    QUESTION_MAX_COUNT = 10;
    REASON_MAX_LENGTH = 500;
    RESTAURANT_DESCRIPTION_MAX_LENGTH = 1_000;
    RESTAURANT_MAX_COUNT = 50;
    RESTAURANT_NAME_MAX_LENGTH = 80;
    RESTAURANT_NAME_MIN_LENGTH = 2;
    SEARCH_TEXT_MAX_LENGTH = 100;
    SECTION_MAX_COUNT = 100;
    SECTION_TITLE_MAX_LENGTH = 80;
    SERVICE_CHARGE_MAX_PERCENT = 30;
    TABLE_LABEL_MAX_LENGTH = 20;
    TABLE_MAX_COUNT = 500;
    TEXT_ANSWER_MAX_LENGTH = 500;
    UNATTACHED_PHOTO_MAX_COUNT = 200;
    WEIGHT_MAX = 100_000;
}
