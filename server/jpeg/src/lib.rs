//! JPEG decoding and encoding for piyola-server.
//!
//! Both libraries are generic, so their code is compiled with the crate that calls them. This crate
//! is optimised in the dev profile too, which the server's crate is not.

use jpeg_encoder::{ColorType, Encoder, EncodingError};
use zune_jpeg::JpegDecoder;
use zune_jpeg::errors::DecodeErrors;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

const QUALITY: u8 = 75;

/// Returns 8-bit RGB pixels, or an error for a truncated or corrupt `file`.
/// The caller limits the dimensions.
pub fn decode_jpeg(file: &[u8]) -> Result<Vec<u8>, DecodeErrors> {
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    JpegDecoder::new_with_options(ZCursor::new(file), options).decode()
}

/// Unlike the encoder of `image`, this one subsamples chroma, which saves a quarter of the bytes.
pub fn encode_jpeg(rgb_pixels: &[u8], width: u16, height: u16) -> Result<Vec<u8>, EncodingError> {
    let mut file = Vec::new();
    Encoder::new(&mut file, QUALITY).encode(rgb_pixels, width, height, ColorType::Rgb)?;
    Ok(file)
}
