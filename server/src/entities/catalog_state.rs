use sea_orm::entity::prelude::*;

/// The single row that holds the catalog's sync cursor.
#[derive(Clone, Debug, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "catalog_state")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: i32,
    /// Identifies this database's history. A backup copy gets a new one.
    pub epoch: Uuid,
    /// Rises in every transaction that changes a public restaurant summary.
    pub change_sequence: i64,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
