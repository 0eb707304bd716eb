use axum::http::header::{CACHE_CONTROL, IF_UNMODIFIED_SINCE, RANGE};
use axum_test::TestResponse;
use image::codecs::jpeg::JpegEncoder;
use image::{GrayImage, ImageEncoder, ImageFormat, Luma, Rgb, RgbImage, Rgba, RgbaImage};
use moxcms::ColorProfile;
use piyola_server::entities::user::Role;
use piyola_server::limits::PHOTO_MAX_BYTES;
use uuid::Uuid;

use crate::support::{ProblemAssertions, TestApp, encode_image, get_id, read_json};

const RED: [u8; 3] = [200, 30, 30];
const BLUE: [u8; 3] = [30, 30, 200];
/// Big-endian TIFF with one entry: Orientation = 6, which means "rotate 90° clockwise".
const ROTATION_EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

async fn post_file(app: &TestApp, file: Vec<u8>) -> TestResponse {
    app.create_user(Role::Manager).await.post_photo(file).await
}

async fn get_file(app: &TestApp, id: &str, size: &str) -> TestResponse {
    app.diner.get(&format!("/photos/{id}/{size}.jpg")).await
}

/// Uploads `file` and downloads its large size.
async fn convert_file(app: &TestApp, file: Vec<u8>) -> TestResponse {
    let id = get_id(&read_json(post_file(app, file)).await);
    get_file(app, &id, "large").await
}

fn decode_jpeg(response: &TestResponse) -> RgbImage {
    let image = image::load_from_memory_with_format(response.as_bytes(), ImageFormat::Jpeg);
    image.unwrap().into_rgb8()
}

/// Encodes a 32 × 16 JPEG whose left half is red and whose right half is blue.
fn encode_two_color_jpeg(add_metadata: impl FnOnce(&mut JpegEncoder<&mut Vec<u8>>)) -> Vec<u8> {
    let image = RgbImage::from_fn(32, 16, |x, _| Rgb(if x < 16 { RED } else { BLUE }));
    let mut file = Vec::new();
    let mut encoder = JpegEncoder::new_with_quality(&mut file, 100);
    add_metadata(&mut encoder);
    image.write_with_encoder(encoder).unwrap();
    file
}

fn encode_rotated_jpeg() -> Vec<u8> {
    encode_two_color_jpeg(|encoder| encoder.set_exif_metadata(ROTATION_EXIF.to_vec()).unwrap())
}

#[track_caller]
fn assert_color(pixel: Rgb<u8>, expected: [u8; 3]) {
    let is_close = (0..3).all(|index| pixel[index].abs_diff(expected[index]) <= 5);
    assert!(is_close, "{pixel:?} is not close to {expected:?}");
}

#[tokio::test]
async fn photo_is_stored_in_three_sizes() {
    let app = TestApp::new().await;
    let file = encode_image(RgbImage::new(200, 4000), ImageFormat::Png);

    let id = get_id(&read_json(post_file(&app, file)).await);

    for (size, expected) in [
        ("small", (16, 320)),
        ("medium", (40, 800)),
        ("large", (80, 1600)),
    ] {
        let image = decode_jpeg(&get_file(&app, &id, size).await);
        assert_eq!(image.dimensions(), expected);
    }
}

#[tokio::test]
async fn small_image_of_any_supported_format_keeps_its_size_and_color() {
    let app = TestApp::new().await;

    for format in [ImageFormat::Jpeg, ImageFormat::Png, ImageFormat::WebP] {
        let file = encode_image(RgbImage::from_pixel(24, 16, Rgb(RED)), format);
        let image = decode_jpeg(&convert_file(&app, file).await);
        assert_eq!(image.dimensions(), (24, 16));
        assert_color(image[(8, 8)], RED);
    }
}

#[tokio::test]
async fn exif_orientation_is_applied() {
    let app = TestApp::new().await;

    let image = decode_jpeg(&convert_file(&app, encode_rotated_jpeg()).await);

    assert_eq!(image.dimensions(), (16, 32));
    assert_color(image[(8, 4)], RED);
    assert_color(image[(8, 28)], BLUE);
}

#[tokio::test]
async fn metadata_is_stripped() {
    let app = TestApp::new().await;
    let has_exif = |file: &[u8]| file.windows(4).any(|bytes| bytes == b"Exif");
    let file = encode_rotated_jpeg();
    assert!(has_exif(&file));

    let response = convert_file(&app, file).await;

    response.assert_status_ok();
    assert!(!has_exif(response.as_bytes()));
}

#[tokio::test]
async fn display_p3_is_converted_to_srgb() {
    let app = TestApp::new().await;
    let profile = ColorProfile::new_display_p3().encode().unwrap();
    let file = encode_two_color_jpeg(|encoder| encoder.set_icc_profile(profile).unwrap());

    let image = decode_jpeg(&convert_file(&app, file).await);

    assert_color(image[(4, 8)], [218, 0, 6]);
}

#[tokio::test]
async fn transparency_is_flattened_on_white() {
    let app = TestApp::new().await;

    for (alpha, expected) in [(0, [255; 3]), (128, [127; 3])] {
        let black_image = RgbaImage::from_pixel(8, 8, Rgba([0, 0, 0, alpha]));
        let response = convert_file(&app, encode_image(black_image, ImageFormat::Png)).await;
        assert_color(decode_jpeg(&response)[(4, 4)], expected);
    }
}

#[tokio::test]
async fn file_is_served_as_an_immutable_jpeg() {
    let app = TestApp::new().await;

    let response = convert_file(&app, encode_two_color_jpeg(|_| ())).await;

    assert_eq!(response.content_type(), "image/jpeg");
    response.assert_header(CACHE_CONTROL, "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn range_and_conditional_headers_are_ignored() {
    let app = TestApp::new().await;
    let id = app.create_user(Role::Manager).await.create_photo().await;
    let headers = [
        (RANGE, "bytes=99999999-"),
        (IF_UNMODIFIED_SINCE, "Mon, 01 Jan 2001 00:00:00 GMT"),
    ];

    for (name, value) in headers {
        let request = app.diner.get(&format!("/photos/{id}/small.jpg"));
        request.add_header(name, value).await.assert_status_ok();
    }
}

#[tokio::test]
async fn unknown_photo_or_size_is_not_found() {
    let app = TestApp::new().await;
    let id = app.create_user(Role::Manager).await.create_photo().await;

    for (id, size) in [(Uuid::new_v4().to_string(), "small"), (id, "original")] {
        let response = get_file(&app, &id, size).await;
        response.assert_problem(404, "not_found");
        response.assert_header(CACHE_CONTROL, "no-store");
    }
}

#[tokio::test]
async fn file_that_is_no_supported_image_is_refused() {
    let app = TestApp::new().await;
    let png = encode_image(RgbImage::new(8, 8), ImageFormat::Png);

    for file in [b"".as_slice(), b"%PDF-1.7", b"GIF89a", &png[..40]] {
        let response = post_file(&app, file.to_vec()).await;
        response.assert_problem(415, "unsupported_image");
    }
}

#[tokio::test]
async fn truncated_jpeg_is_refused() {
    let app = TestApp::new().await;
    let image = RgbImage::from_fn(128, 128, |x, y| Rgb([(x * y) as u8; 3]));
    let mut file = encode_image(image, ImageFormat::Jpeg);
    file.truncate(file.len() * 9 / 10);

    let response = post_file(&app, file).await;

    response.assert_problem(415, "unsupported_image");
}

#[tokio::test]
async fn jpeg_with_trailing_data_is_accepted() {
    let app = TestApp::new().await;
    let mut file = encode_two_color_jpeg(|_| ());
    file.extend(b"the video of a motion photo");

    let image = decode_jpeg(&convert_file(&app, file).await);

    assert_color(image[(28, 12)], BLUE);
}

#[tokio::test]
async fn grayscale_jpeg_keeps_its_brightness() {
    let app = TestApp::new().await;
    let file = encode_image(GrayImage::from_pixel(24, 16, Luma([90])), ImageFormat::Jpeg);

    let image = decode_jpeg(&convert_file(&app, file).await);

    assert_color(image[(20, 12)], [90; 3]);
}

#[tokio::test]
async fn heif_is_refused_by_name() {
    let app = TestApp::new().await;

    let response = post_file(&app, b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec()).await;

    response.assert_problem(415, "heif_not_supported");
}

#[tokio::test]
async fn image_over_50_megapixels_is_refused_from_its_header() {
    let app = TestApp::new().await;
    let mut file = encode_two_color_jpeg(|_| ());
    // The frame header holds the height and the width from its sixth byte; 0x2000 is 8192.
    let frame_offset = file
        .windows(2)
        .position(|bytes| bytes == b"\xFF\xC0")
        .unwrap();
    file[frame_offset + 5..frame_offset + 9].copy_from_slice(b"\x20\0\x20\0");

    let response = post_file(&app, file).await;

    response.assert_problem(413, "image_too_large");
}

#[tokio::test]
async fn file_over_12_megabytes_is_refused() {
    let app = TestApp::new().await;

    let response = post_file(&app, vec![0; PHOTO_MAX_BYTES + 1]).await;

    response.assert_problem(413, "payload_too_large");
}
