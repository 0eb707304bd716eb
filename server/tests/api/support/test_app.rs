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
use piyola_server::mail::Mail;
use piyola_server::router::build_router;
use piyola_server::state::{AppState, SharedState};
use tempfile::TempDir;
use uuid::Uuid;

use super::clock::TestClock;
use super::mail::MemoryMailTransport;
use super::query_log::QueryLog;

pub const PASSWORD: &str = "correct horse";
const BCRYPT_MIN_COST: u32 = 4;

/// The required settings and a rate limit that no test reaches, with `overrides` applied.
pub fn build_variables(overrides: &[(&str, &str)]) -> Variables {
    let required = [
        ("PUBLIC_URL", "https://piyola.test"),
        ("SMTP_URL", "smtp://127.0.0.1:2525"),
        ("MAIL_FROM", "Piyola <mail@piyola.test>"),
        ("RATE_LIMIT_PER_MINUTE", "1000000"),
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
    pub router: Router,
    pub query_log: QueryLog,
    mail_transport: Arc<MemoryMailTransport>,
    _data_directory: TempDir,
}

pub struct TestUser {
    /// A client that sends this user's session token.
    pub client: TestServer,
    pub email: String,
    pub token: String,
}

impl TestApp {
    pub async fn new() -> Self {
        Self::with_variables(&[]).await
    }

    pub async fn with_variables(overrides: &[(&str, &str)]) -> Self {
        Self::with_config(Config::from_variables(&build_variables(overrides)).unwrap()).await
    }

    pub async fn with_config(config: Config) -> Self {
        let data_directory = TempDir::new().unwrap();
        let config = Config {
            data_directory: data_directory.path().to_owned(),
            bcrypt_cost: BCRYPT_MIN_COST,
            ..config
        };
        let clock = Arc::new(TestClock::new());
        let mail_transport = Arc::new(MemoryMailTransport::default());
        let mut state = AppState::new(config, clock.clone(), mail_transport.clone())
            .await
            .unwrap();
        let query_log = QueryLog::attach_to(&mut Arc::get_mut(&mut state).unwrap().database);
        let client_address = SocketAddr::from(([127, 0, 0, 1], 40000));
        let router = build_router(state.clone()).layer(MockConnectInfo(client_address));
        Self {
            diner: TestServer::new(router.clone()),
            clock,
            state,
            router,
            query_log,
            mail_transport,
            _data_directory: data_directory,
        }
    }

    /// Returns the mail that was enqueued since the previous call.
    pub async fn take_mail(&self) -> Vec<Mail> {
        self.state.mail_queue.wait_until_empty().await;
        self.mail_transport.take_mail()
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
            token,
        }
    }
}
