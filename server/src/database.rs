//! The SQLite connection pools.

use std::path::Path;

use anyhow::Context;
use migration::{Migrator, MigratorTrait};
use sea_orm::sqlx::sqlite::{SqliteJournalMode, SqliteSynchronous};
use sea_orm::{
    ConnectOptions, DatabaseConnection, DatabaseTransaction, DbErr, SqliteTransactionMode,
    TransactionOptions, TransactionTrait,
};

pub const DATABASE_FILE_NAME: &str = "piyola.sqlite";
const READER_CONNECTION_COUNT: u32 = 4;

#[derive(Clone)]
pub struct Database {
    pub reader: DatabaseConnection,
    /// One connection, so that writers queue in order instead of polling SQLite's lock.
    /// Using it while a transaction from `begin_write` is open deadlocks.
    pub writer: DatabaseConnection,
}

impl Database {
    /// Opens or creates the database in `data_directory` and applies pending migrations.
    pub async fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let describe_failure =
            || format!("cannot open DATA_DIRECTORY {}", data_directory.display());
        std::fs::create_dir_all(data_directory).with_context(describe_failure)?;
        let file = data_directory.join(DATABASE_FILE_NAME);
        let writer = connect_pool(&file, 1)
            .await
            .with_context(describe_failure)?;
        Migrator::up(&writer, None).await?;
        let reader = connect_pool(&file, READER_CONNECTION_COUNT).await?;
        Ok(Self { reader, writer })
    }

    /// Begins a transaction in which several reads see one snapshot.
    pub async fn begin_read(&self) -> Result<DatabaseTransaction, DbErr> {
        self.reader.begin().await
    }

    /// Begins a transaction that holds the write lock from its first statement.
    pub async fn begin_write(&self) -> Result<DatabaseTransaction, DbErr> {
        let options = TransactionOptions {
            sqlite_transaction_mode: Some(SqliteTransactionMode::Immediate),
            ..TransactionOptions::default()
        };
        self.writer.begin_with_options(options).await
    }
}

async fn connect_pool(file: &Path, connection_count: u32) -> Result<DatabaseConnection, DbErr> {
    let file = file.to_owned();
    let mut options = ConnectOptions::new("sqlite:");
    options
        .max_connections(connection_count)
        .test_before_acquire(false)
        .sqlx_logging(false)
        .map_sqlx_sqlite_opts(move |sqlite_options| {
            sqlite_options
                .filename(&file)
                .create_if_missing(true)
                .journal_mode(SqliteJournalMode::Wal)
                .synchronous(SqliteSynchronous::Full)
                .foreign_keys(true)
        });
    sea_orm::Database::connect(options).await
}
