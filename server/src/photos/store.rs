//! The photo files: one directory per photo, with one file per size.

use std::fs::{self, File};
use std::io::{self, BufReader, Write};
use std::path::{Path, PathBuf};

use anyhow::Context;
use uuid::Uuid;

use super::processing::{PhotoSize, encode_sizes};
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

    pub(super) fn get_file_path(&self, id: Uuid, size: PhotoSize) -> PathBuf {
        self.get_directory(id).join(size.get_file_name())
    }

    /// Creates an unnamed file on the data volume, since the system's temporary directory may be RAM.
    pub(super) fn create_temporary_file(&self) -> io::Result<File> {
        tempfile::tempfile_in(&self.directory)
    }

    /// Writes every size of `upload` durably, and returns the small file's byte count.
    pub(super) async fn save_files(&self, id: Uuid, upload: File) -> ApiResult<u64> {
        let (root_directory, directory) = (self.directory.clone(), self.get_directory(id));
        let job = move || {
            let files = encode_sizes(BufReader::new(upload))?;
            write_files(&root_directory, &directory, &files).inspect_err(|_| {
                // The write error is the one to report, whether or not the removal succeeds.
                fs::remove_dir_all(&directory).ok();
            })?;
            Ok(fs::metadata(directory.join(PhotoSize::Small.get_file_name()))?.len())
        };
        self.workers.run_job(job).await?
    }

    fn get_directory(&self, id: Uuid) -> PathBuf {
        self.directory.join(id.to_string())
    }
}

fn write_files(
    root_directory: &Path,
    directory: &Path,
    files: &[(PhotoSize, Vec<u8>)],
) -> io::Result<()> {
    fs::create_dir(directory)?;
    for (size, jpeg) in files {
        let mut file = File::create_new(directory.join(size.get_file_name()))?;
        file.write_all(jpeg)?;
        file.sync_all()?;
    }
    // A new directory entry survives a power cut only after its parent is synced.
    File::open(directory)?.sync_all()?;
    File::open(root_directory)?.sync_all()
}
