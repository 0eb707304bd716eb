use std::net::SocketAddr;
use std::sync::Arc;

use axum::Router;
use axum::extract::connect_info::MockConnectInfo;
use axum::http::header::AUTHORIZATION;
use axum_test::TestServer;
use piyola_server::auth::sessions::create_session;
use piyola_server::auth::users::{NewUser, insert_user};
use piyola_server::clock::Clock;
use piyola_server::config::{Config, Variables};
use piyola_server::entities::user::Role;
use piyola_server::language::Language;
use piyola_server::router::build_router;
use piyola_server::state::{AppState, SharedState};
use tempfile::TempDir;
use uuid::Uuid;

use super::clock::TestClock;

pub const PASSWORD: &str = "correct horse";
const BCRYPT_MIN_COST: u32 = 4;

/// The required settings, with `overrides` applied.
pub fn build_variables(overrides: &[(&str, &str)]) -> Variables {
    let required = [
        ("PUBLIC_URL", "https://piyola.test"),
        ("SMTP_URL", "smtp://127.0.0.1:2525"),
        ("MAIL_FROM", "Piyola <mail@piyola.test>"),
    ];
    required
        .iter()
        .chain(overrides)
        .map(|(name, value)| (name.to_string(), value.to_string()))
        .collect()
}

/// The real router over a temporary database.
pub struct TestApp {
    /// A client without a session.
    pub diner: TestServer,
    pub clock: Arc<TestClock>,
    pub state: SharedState,
    router: Router,
    _data_directory: TempDir,
}

pub struct TestUser {
    /// A client that sends this user's session token.
    pub client: TestServer,
    pub email: String,
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_variables(&[]).await
    }

    pub async fn with_variables(overrides: &[(&str, &str)]) -> Self {
        let data_directory = TempDir::new().unwrap();
        let config = Config {
            data_directory: data_directory.path().to_owned(),
            bcrypt_cost: BCRYPT_MIN_COST,
            ..Config::from_variables(&build_variables(overrides)).unwrap()
        };
        let clock = Arc::new(TestClock::new());
        let state = AppState::new(config, clock.clone()).await.unwrap();
        let client_address = SocketAddr::from(([127, 0, 0, 1], 40000));
        let router = build_router(state.clone()).layer(MockConnectInfo(client_address));
        Self {
            diner: TestServer::new(router.clone()),
            clock,
            state,
            router,
            _data_directory: data_directory,
        }
    }

    /// Creates a signed-in user whose password is `PASSWORD`.
    pub async fn create_user(&self, role: Role) -> TestUser {
        let writer = &self.state.database.writer;
        let password_hash = self
            .state
            .password_hasher
            .hash_password(PASSWORD.to_owned());
        let new_user = NewUser {
            email: format!("{}@piyola.test", Uuid::new_v4()),
            password_hash: password_hash.await.unwrap(),
            role,
            language: Language::En,
        };
        let user = insert_user(writer, new_user, self.clock.now())
            .await
            .unwrap();
        let token = create_session(writer, user.id, self.clock.now())
            .await
            .unwrap();
        let mut client = TestServer::new(self.router.clone());
        client.add_header(AUTHORIZATION, format!("Bearer {token}"));
        TestUser {
            client,
            email: user.email,
        }
    }
}
