//! Database migrations of piyola-server. A released migration never changes: add the next one.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(SqlMigration {
                name: "0001_create_schema",
                sql: include_str!("../sql/0001_create_schema.sql"),
            }),
            Box::new(SqlMigration {
                name: "0002_insert_reference_data",
                sql: include_str!("../sql/0002_insert_reference_data.sql"),
            }),
            Box::new(SqlMigration {
                name: "0003_create_search_index",
                sql: include_str!("../sql/0003_create_search_index.sql"),
            }),
            Box::new(SqlMigration {
                name: "0004_store_items_in_search_documents",
                sql: include_str!("../sql/0004_store_items_in_search_documents.sql"),
            }),
            Box::new(SqlMigration {
                name: "0005_cover_feedback_with_index",
                sql: include_str!("../sql/0005_cover_feedback_with_index.sql"),
            }),
            Box::new(SqlMigration {
                name: "0006_cover_public_reviews_with_index",
                sql: include_str!("../sql/0006_cover_public_reviews_with_index.sql"),
            }),
            Box::new(SqlMigration {
                name: "0007_merge_search_segments_sooner",
                sql: include_str!("../sql/0007_merge_search_segments_sooner.sql"),
            }),
        ]
    }
}

/// An SQL script that runs in one transaction.
struct SqlMigration {
    name: &'static str,
    sql: &'static str,
}

impl MigrationName for SqlMigration {
    fn name(&self) -> &str {
        self.name
    }
}

#[async_trait::async_trait]
impl MigrationTrait for SqlMigration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager
            .get_connection()
            .execute_unprepared(self.sql)
            .await?;
        Ok(())
    }

    fn use_transaction(&self) -> Option<bool> {
        Some(true)
    }
}
