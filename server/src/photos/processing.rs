//! Turns an upload into upright sRGB JPEG files without metadata.

use std::io::Cursor;

use image::imageops::FilterType;
use image::{DynamicImage, ImageDecoder, ImageError, ImageFormat, ImageReader, RgbImage, Rgba};
use moxcms::{ColorProfile, DataColorSpace, Layout, TransformOptions};
use piyola_jpeg::{decode_jpeg, encode_jpeg};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};
use crate::limits::PHOTO_MAX_MEGAPIXELS;

const PIXEL_MAX_COUNT: u64 = PHOTO_MAX_MEGAPIXELS as u64 * 1_000_000;
/// Lowers the pixel limit for images with 16 bits per channel.
const DECODED_MAX_BYTES: u64 = PIXEL_MAX_COUNT * 4;
const IMAGE_TOO_LARGE: ApiError = ApiError::ImageTooLarge {
    max_megapixels: PHOTO_MAX_MEGAPIXELS,
};
/// Bytes 4 to 11 of a HEIF file: its `ftyp` box and major brand.
const HEIF_SIGNATURES: [&[u8]; 5] = [
    b"ftypheic",
    b"ftypheix",
    b"ftyphevc",
    b"ftypmif1",
    b"ftypmsf1",
];

#[derive(Clone, Copy, Deserialize, ToSchema)]
pub enum PhotoSize {
    #[serde(rename = "small.jpg")]
    Small,
    #[serde(rename = "medium.jpg")]
    Medium,
    #[serde(rename = "large.jpg")]
    Large,
}

impl PhotoSize {
    pub fn get_file_name(self) -> &'static str {
        match self {
            Self::Small => "small.jpg",
            Self::Medium => "medium.jpg",
            Self::Large => "large.jpg",
        }
    }

    fn get_max_side(self) -> u32 {
        match self {
            Self::Small => 320,
            Self::Medium => 800,
            Self::Large => 1600,
        }
    }
}

/// The contents of a photo's JPEG files.
pub struct PhotoFiles {
    pub small: Vec<u8>,
    pub medium: Vec<u8>,
    pub large: Vec<u8>,
}

/// Encodes `upload` in every size. An image is never enlarged.
pub fn encode_sizes(upload: &[u8]) -> ApiResult<PhotoFiles> {
    let large = decode_upload(upload)?;
    let medium = shrink_image(large.clone(), PhotoSize::Medium.get_max_side());
    let small = shrink_image(medium.clone(), PhotoSize::Small.get_max_side());
    Ok(PhotoFiles {
        small: encode_image(&small)?,
        medium: encode_image(&medium)?,
        large: encode_image(&large)?,
    })
}

fn encode_image(image: &DynamicImage) -> anyhow::Result<Vec<u8>> {
    let (width, height) = (image.width().try_into()?, image.height().try_into()?);
    Ok(encode_jpeg(&image.to_rgb8(), width, height)?)
}

/// Returns an upright, opaque sRGB image that fits the large size.
fn decode_upload(upload: &[u8]) -> ApiResult<DynamicImage> {
    let signature = upload.get(4..12);
    if signature.is_some_and(|bytes| HEIF_SIGNATURES.contains(&bytes)) {
        return Err(ApiError::HeifNotSupported);
    }
    let reader = ImageReader::new(Cursor::new(upload)).with_guessed_format()?;
    let is_jpeg = reader.format() == Some(ImageFormat::Jpeg);
    let mut decoder = reader.into_decoder().map_err(convert_decoding_error)?;
    let (width, height) = decoder.dimensions();
    let pixel_count = u64::from(width) * u64::from(height);
    if pixel_count > PIXEL_MAX_COUNT || decoder.total_bytes() > DECODED_MAX_BYTES {
        return Err(IMAGE_TOO_LARGE);
    }
    let orientation = decoder.orientation().map_err(convert_decoding_error)?;
    let icc_profile = decoder.icc_profile().map_err(convert_decoding_error)?;
    let image = if is_jpeg {
        // `decoder` would accept a truncated file and fill in its missing rows.
        decode_jpeg(upload)
            .ok()
            .and_then(|pixels| RgbImage::from_raw(width, height, pixels))
            .ok_or(ApiError::UnsupportedImage)?
            .into()
    } else {
        DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?
    };

    let pixels = shrink_image(flatten_alpha(image), PhotoSize::Large.get_max_side()).into_rgb8();
    let srgb_pixels = icc_profile.and_then(|profile| convert_to_srgb(&pixels, &profile));
    let mut image = DynamicImage::from(srgb_pixels.unwrap_or(pixels));
    image.apply_orientation(orientation);
    Ok(image)
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => IMAGE_TOO_LARGE,
        _ => ApiError::UnsupportedImage,
    }
}

/// Blends onto white. It precedes resizing, which would mix in the colour of transparent pixels.
fn flatten_alpha(image: DynamicImage) -> DynamicImage {
    if !image.has_alpha() {
        return image;
    }
    let mut pixels = image.into_rgba8();
    for Rgba([channels @ .., alpha]) in pixels.pixels_mut() {
        for channel in channels {
            let distance_from_white = u16::from(u8::MAX - *channel) * u16::from(*alpha) / 255;
            *channel = u8::MAX - distance_from_white as u8;
        }
        *alpha = u8::MAX;
    }
    pixels.into()
}

fn shrink_image(mut image: DynamicImage, max_side: u32) -> DynamicImage {
    let long_side = image.width().max(image.height());
    if long_side <= max_side {
        return image;
    }
    // `resize` allocates 16 bytes per intermediate pixel; `thumbnail` needs no such buffer.
    if long_side > 2 * max_side {
        image = image.thumbnail(2 * max_side, 2 * max_side);
    }
    image.resize(max_side, max_side, FilterType::CatmullRom)
}

/// Phones save Display P3, which looks dull once its profile is stripped. Returns `None` for a
/// profile that is invalid or not RGB: the decoder has converted CMYK and grey pixels already.
fn convert_to_srgb(pixels: &RgbImage, icc_profile: &[u8]) -> Option<RgbImage> {
    let profile = ColorProfile::new_from_slice(icc_profile).ok()?;
    if profile.color_space != DataColorSpace::Rgb {
        return None;
    }
    let srgb = ColorProfile::new_srgb();
    let transform = profile
        .create_transform_8bit(Layout::Rgb, &srgb, Layout::Rgb, TransformOptions::default())
        .ok()?;
    let mut converted = RgbImage::new(pixels.width(), pixels.height());
    transform.transform(pixels, &mut converted).ok()?;
    Some(converted)
}
