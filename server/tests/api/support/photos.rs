use std::io::Cursor;

use axum_test::TestRequest;
use image::{DynamicImage, ImageFormat};

use super::json::{get_id, read_json};
use super::test_app::TestUser;

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    image.into().write_to(&mut file, format).unwrap();
    file.into_inner()
}

impl TestUser {
    pub fn post_photo(&self, file: Vec<u8>) -> TestRequest {
        self.client.post("/manager/photos").bytes(file.into())
    }

    /// Uploads a tiny image and returns the photo's id.
    pub async fn create_photo(&self) -> String {
        let file = encode_image(DynamicImage::new_rgb8(8, 8), ImageFormat::Png);
        get_id(&read_json(self.post_photo(file)).await)
    }
}
