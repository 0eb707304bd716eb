//! The command line.

mod create_backup;
mod create_user;
mod serve;

use std::path::PathBuf;

use clap::Parser;

use crate::entities::user::Role;
use crate::router::build_openapi;

/// HTTP API of Piyola. Settings come from environment variables.
#[derive(Parser)]
#[command(version)]
pub enum Command {
    /// Applies migrations, then listens on BIND_ADDRESS
    Serve,
    /// Applies migrations and creates an account; reads the password from standard input
    CreateUser {
        #[arg(long)]
        email: String,
        #[arg(long)]
        role: Role,
    },
    /// Copies the database and photos, also while serve runs; the copy is a valid DATA_DIRECTORY
    CreateBackup {
        /// A directory that is empty or does not exist
        output_directory: PathBuf,
    },
    /// Prints the OpenAPI document
    PrintOpenapi,
}

impl Command {
    pub async fn run(self) -> anyhow::Result<()> {
        match self {
            Self::Serve => serve::run_server().await,
            Self::CreateUser { email, role } => create_user::create_user(&email, role).await,
            Self::CreateBackup { output_directory } => {
                create_backup::create_backup(&output_directory).await
            }
            Self::PrintOpenapi => {
                println!("{}", build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}
