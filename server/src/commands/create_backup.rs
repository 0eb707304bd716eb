//! A consistent copy of a data directory that `serve` may be writing to.

use std::collections::BTreeSet;
use std::fs::{self, File};
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use anyhow::{Context, Result, ensure};
use sea_orm::{ConnectionTrait, DatabaseConnection, DbBackend, EntityTrait, Statement};
use uuid::Uuid;

use crate::config::read_data_directory;
use crate::database::{
    DATABASE_FILE_NAME, check_schema_version, connect_pool, create_private_directory,
};
use crate::entities::catalog_state;
use crate::photos::{PHOTO_DIRECTORY_NAME, list_photo_ids};

pub async fn create_backup(output_directory: &Path) -> Result<()> {
    let data_directory = read_data_directory(&std::env::vars().collect())?;
    let database_file = data_directory.join(DATABASE_FILE_NAME);
    File::open(&database_file).with_context(|| {
        format!(
            "DATA_DIRECTORY {} holds no readable database",
            data_directory.display()
        )
    })?;
    let database = connect_pool(&database_file, 1).await?;
    check_schema_version(&database).await?;
    create_empty_directory(output_directory)
        .with_context(|| format!("cannot use OUTPUT_DIRECTORY {}", output_directory.display()))?;

    // The database gets its real name last, so that an interrupted backup does not look complete.
    let snapshot_file = output_directory.join("incomplete.sqlite");
    let mut photo_ids = BTreeSet::new();
    let mut missing_ids = BTreeSet::new();
    loop {
        let snapshot_ids = write_snapshot(&database, &snapshot_file).await?;
        for deleted_id in &photo_ids - &snapshot_ids {
            fs::remove_dir_all(get_photo_directory(output_directory, deleted_id))?;
        }
        let added_ids = &snapshot_ids - &photo_ids;
        missing_ids.extend(copy_photos(&data_directory, output_directory, &added_ids)?);
        photo_ids = snapshot_ids;
        // A photo's row is deleted before its files, so one whose row remains was copied whole.
        // Otherwise the loop takes a newer snapshot, which omits the deleted photo.
        if added_ids.is_subset(&list_photo_ids(&database).await?) {
            break;
        }
    }
    fs::rename(snapshot_file, output_directory.join(DATABASE_FILE_NAME))?;
    File::open(output_directory)?.sync_all()?;
    database.close().await?;

    let lost_ids = &missing_ids & &photo_ids;
    ensure!(
        lost_ids.is_empty(),
        "the backup was written, but DATA_DIRECTORY lacks the files of these photos: {lost_ids:?}"
    );
    println!(
        "Copied the database and {} photos to {}",
        photo_ids.len(),
        output_directory.display()
    );
    Ok(())
}

fn create_empty_directory(directory: &Path) -> Result<()> {
    create_private_directory(directory)?;
    ensure!(fs::read_dir(directory)?.next().is_none(), "it is not empty");
    Ok(())
}

/// Writes the database, with a new catalog epoch, to `snapshot_file`. Returns its photo ids.
async fn write_snapshot(
    database: &DatabaseConnection,
    snapshot_file: &Path,
) -> Result<BTreeSet<Uuid>> {
    // VACUUM INTO needs an empty file.
    File::create(snapshot_file)?;
    let path = snapshot_file
        .to_str()
        .context("OUTPUT_DIRECTORY is not UTF-8")?;
    let vacuum = Statement::from_sql_and_values(DbBackend::Sqlite, "VACUUM INTO ?", [path.into()]);
    database.execute_raw(vacuum).await?;

    let snapshot = connect_pool(snapshot_file, 1).await?;
    catalog_state::Entity::update_many()
        .col_expr(catalog_state::Column::Epoch, Uuid::new_v4().into())
        .exec(&snapshot)
        .await?;
    let photo_ids = list_photo_ids(&snapshot).await?;
    snapshot.close().await?;
    Ok(photo_ids)
}

/// Returns the ids whose files do not exist.
fn copy_photos(
    data_directory: &Path,
    output_directory: &Path,
    photo_ids: &BTreeSet<Uuid>,
) -> Result<Vec<Uuid>> {
    let mut missing_ids = Vec::new();
    for &photo_id in photo_ids {
        let source = get_photo_directory(data_directory, photo_id);
        match copy_files(&source, &get_photo_directory(output_directory, photo_id)) {
            Err(error) if error.kind() == ErrorKind::NotFound => missing_ids.push(photo_id),
            result => result.with_context(|| format!("cannot copy {}", source.display()))?,
        }
    }
    Ok(missing_ids)
}

fn copy_files(source_directory: &Path, target_directory: &Path) -> io::Result<()> {
    fs::create_dir_all(target_directory)?;
    for entry in fs::read_dir(source_directory)? {
        let entry = entry?;
        let target_file = target_directory.join(entry.file_name());
        fs::copy(entry.path(), &target_file)?;
        File::open(target_file)?.sync_all()?;
    }
    Ok(())
}

fn get_photo_directory(data_directory: &Path, photo_id: Uuid) -> PathBuf {
    data_directory
        .join(PHOTO_DIRECTORY_NAME)
        .join(photo_id.to_string())
}
