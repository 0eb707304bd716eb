//! The photo files: one directory per photo, with one file per size.

use std::collections::BTreeSet;
use std::ops::RangeInclusive;
use std::path::{Path, PathBuf};
use std::time::SystemTime;
use std::{fs, io};

use anyhow::Context;
use axum::body::Bytes;
use uuid::Uuid;

use super::processing::{PhotoFiles, PhotoSize, encode_sizes};
use crate::error::ApiResult;
use crate::worker_pool::WorkerPool;

pub const PHOTO_DIRECTORY_NAME: &str = "photos";
/// Decoding the largest allowed image takes several hundred megabytes and a whole core.
const WORKER_COUNT: usize = 1;

pub struct PhotoStore {
    directory: PathBuf,
    workers: WorkerPool,
}

impl PhotoStore {
    pub fn open(data_directory: &Path) -> anyhow::Result<Self> {
        let directory = data_directory.join(PHOTO_DIRECTORY_NAME);
        fs::create_dir_all(&directory)
            .with_context(|| format!("cannot create {}", directory.display()))?;
        Ok(Self {
            directory,
            workers: WorkerPool::new(WORKER_COUNT),
        })
    }

    /// Deletes the files of photos whose rows are gone. A failure only wastes space, so it is logged.
    pub async fn delete_files(&self, ids: &[Uuid]) {
        let directories: Vec<PathBuf> = ids.iter().map(|&id| self.get_directory(id)).collect();
        // One task for all files, because it runs to its end when the request is cancelled.
        let task = tokio::task::spawn_blocking(move || {
            for directory in directories {
                if let Err(error) = fs::remove_dir_all(&directory) {
                    tracing::warn!("cannot delete {}: {error}", directory.display());
                }
            }
        });
        if let Err(error) = task.await {
            tracing::warn!("cannot delete photo files: {error}");
        }
    }

    /// Returns the ids outside `stored_ids` whose directory last changed within `time_range`.
    /// A crash between writing or deleting a photo's files and its row leaves such a directory.
    pub async fn find_orphan_ids(
        &self,
        stored_ids: &BTreeSet<Uuid>,
        time_range: RangeInclusive<SystemTime>,
    ) -> io::Result<Vec<Uuid>> {
        let mut orphan_ids = Vec::new();
        let mut entries = tokio::fs::read_dir(&self.directory).await?;
        while let Some(entry) = entries.next_entry().await? {
            // Reading the metadata fails when a request has just deleted the directory.
            if let Ok(id) = entry.file_name().to_string_lossy().parse::<Uuid>()
                && !stored_ids.contains(&id)
                && let Ok(metadata) = entry.metadata().await
                && time_range.contains(&metadata.modified()?)
            {
                orphan_ids.push(id);
            }
        }
        Ok(orphan_ids)
    }

    pub(super) fn get_file_path(&self, id: Uuid, size: PhotoSize) -> PathBuf {
        self.get_directory(id).join(size.get_file_name())
    }

    pub(super) async fn encode_upload(&self, upload: Bytes) -> ApiResult<PhotoFiles> {
        self.workers.run_job(move || encode_sizes(&upload)).await?
    }

    /// Returns when the files would survive a power cut.
    pub(super) async fn write_files(&self, id: Uuid, files: &PhotoFiles) -> io::Result<()> {
        let directory = self.get_directory(id);
        tokio::fs::create_dir(&directory).await?;
        let files_by_size = [
            (PhotoSize::Small, &files.small),
            (PhotoSize::Medium, &files.medium),
            (PhotoSize::Large, &files.large),
        ];
        for (size, jpeg) in files_by_size {
            let path = self.get_file_path(id, size);
            tokio::fs::write(&path, jpeg).await?;
            sync_path(&path).await?;
        }
        // A new directory entry is durable only after its parent is synced.
        sync_path(&directory).await?;
        sync_path(&self.directory).await
    }

    fn get_directory(&self, id: Uuid) -> PathBuf {
        self.directory.join(id.to_string())
    }
}

async fn sync_path(path: &Path) -> io::Result<()> {
    tokio::fs::File::open(path).await?.sync_all().await
}
