use std::io::stdin;

use anyhow::Context;
use chrono::Utc;

use crate::auth::credentials::{NewCredentials, normalize_email};
use crate::auth::password::PasswordHasher;
use crate::auth::users::{NewUser, insert_user};
use crate::config::read_data_directory;
use crate::database::Database;
use crate::entities::user::Role;
use crate::language::Language;
use crate::validation::validate_input;

pub async fn create_user(email: &str, role: Role) -> anyhow::Result<()> {
    let password = stdin()
        .lines()
        .next()
        .context("standard input holds no password")??;
    let credentials = NewCredentials {
        email: normalize_email(email),
        password,
    };
    validate_input(&credentials)?;

    let database = Database::open(&read_data_directory(&std::env::vars().collect())?).await?;
    let hasher = PasswordHasher::new(bcrypt::DEFAULT_COST);
    let new_user = NewUser {
        email: credentials.email,
        password_hash: hasher.hash_password(credentials.password).await?,
        role,
        language: Language::default(),
    };
    let user = insert_user(&database.writer, new_user, Utc::now()).await?;
    println!("Created {}", user.email);
    Ok(())
}
