//! CPU-bound work, kept off the async runtime and limited in parallelism.

use std::sync::Arc;

use tokio::sync::Semaphore;

pub struct WorkerPool {
    permits: Arc<Semaphore>,
}

impl WorkerPool {
    pub fn new(worker_count: usize) -> Self {
        Self {
            permits: Arc::new(Semaphore::new(worker_count)),
        }
    }

    /// Waits for a free worker, then runs `job` on a blocking thread.
    pub async fn run_job<T: Send + 'static>(
        &self,
        job: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = Arc::clone(&self.permits).acquire_owned().await?;
        let task = tokio::task::spawn_blocking(move || {
            // The thread holds the permit, because it keeps running when the request is cancelled.
            let _permit = permit;
            job()
        });
        Ok(task.await?)
    }
}
