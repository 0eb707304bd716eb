//! The SQLite connection pools.

use std::fs::DirBuilder;
use std::os::unix::fs::DirBuilderExt;
use std::path::Path;

use anyhow::{Context, ensure};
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
        create_private_directory(data_directory).with_context(describe_failure)?;
        let file = data_directory.join(DATABASE_FILE_NAME);
        let writer = connect_pool(&file, 1)
            .await
            .with_context(describe_failure)?;
        check_schema_version(&writer).await?;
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

/// Creates `directory`, if it is missing, for this user only: the database holds password hashes.
pub fn create_private_directory(directory: &Path) -> std::io::Result<()> {
    DirBuilder::new()
        .recursive(true)
        .mode(0o700)
        .create(directory)
}

/// Fails when the database has a migration that this release does not know.
pub async fn check_schema_version(connection: &DatabaseConnection) -> anyhow::Result<()> {
    let known_migrations = Migrator::migrations();
    for applied in Migrator::get_migration_models(connection).await? {
        ensure!(
            known_migrations
                .iter()
                .any(|known| known.name() == applied.version),
            "the database was written by a newer release: piyola-server {} does not know \
             migration {}. Install the newer release, or restore a backup made before the upgrade",
            env!("CARGO_PKG_VERSION"),
            applied.version,
        );
    }
    Ok(())
}

pub async fn connect_pool(file: &Path, connection_count: u32) -> Result<DatabaseConnection, DbErr> {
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
