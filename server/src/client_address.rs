//! The address that limits are counted against. It is never stored or logged.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;

const IPV6_PREFIX_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// An IPv4 address, or the /64 prefix of an IPv6 address, since one subscriber holds a whole /64.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl From<IpAddr> for ClientAddress {
    fn from(address: IpAddr) -> Self {
        Self(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_PREFIX_MASK),
        })
    }
}

impl FromRequestParts<SharedState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .context("the request has no peer address")?;
        let address = resolve_client(peer.ip(), &parts.headers, &state.config.trusted_proxies);
        Ok(address.into())
    }
}

/// Follows `X-Forwarded-For` from its end for as long as a trusted proxy wrote the entry.
fn resolve_client(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpAddr]) -> IpAddr {
    let mut entries = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','));
    let mut client = peer.to_canonical();
    while trusted_proxies.contains(&client)
        && let Some(address) = entries.next_back().and_then(parse_address)
    {
        client = address.to_canonical();
    }
    client
}

fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    str::from_utf8(entry).ok()?.trim().parse().ok()
}
