use std::io::{self, BufRead, BufReader, Write};
use std::path::PathBuf;
use std::process::{Child, Command, ExitStatus, Output};
use std::sync::mpsc::{self, Receiver, RecvTimeoutError};
use std::thread;

use piyola_server::database::{DATABASE_FILE_NAME, connect_pool};
use rustix::process::{Pid, Signal, kill_process};
use sea_orm::{ConnectionTrait, DbBackend, Statement};
use tempfile::TempDir;

use super::smtp_sink::SmtpSink;
use super::{Client, WAIT_TIMEOUT};
use crate::support::{PASSWORD, build_variables};

pub const MANAGER_EMAIL: &str = "manager@piyola.test";
pub const CURATOR_EMAIL: &str = "curator@piyola.test";

/// A data directory and a mail server, which outlive the server processes.
pub struct Deployment {
    /// Does not exist until a command creates it.
    pub data_directory: PathBuf,
    pub smtp_sink: SmtpSink,
    working_directory: TempDir,
}

impl Deployment {
    pub fn new() -> Self {
        let working_directory = TempDir::new().unwrap();
        Self {
            data_directory: working_directory.path().join("piyola's data"),
            smtp_sink: SmtpSink::new(),
            working_directory,
        }
    }

    /// Adds `MANAGER_EMAIL` and `CURATOR_EMAIL`, whose password is `PASSWORD`.
    pub fn with_accounts() -> Self {
        let deployment = Self::new();
        for (email, role) in [(MANAGER_EMAIL, "manager"), (CURATOR_EMAIL, "curator")] {
            let output = deployment.create_user(email, role, PASSWORD);
            assert!(output.status.success(), "{output:?}");
        }
        deployment
    }

    pub fn build_command(&self, subcommand: &str) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_piyola-server"));
        command
            .arg(subcommand)
            .current_dir(&self.working_directory)
            .env_clear()
            .envs(build_variables(&[("SMTP_URL", &self.smtp_sink.url)]))
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("DATA_DIRECTORY", &self.data_directory)
            .env("RUST_LOG", "trace");
        command
    }

    pub fn create_user(&self, email: &str, role: &str, standard_input: &str) -> Output {
        let (reader, mut writer) = io::pipe().unwrap();
        writer.write_all(standard_input.as_bytes()).unwrap();
        drop(writer);
        self.build_command("create-user")
            .args(["--email", email, "--role", role])
            .stdin(reader)
            .output()
            .unwrap()
    }

    /// Copies this deployment's data into `target`'s data directory.
    pub fn create_backup(&self, target: &Self) -> Output {
        self.build_command("create-backup")
            .arg(&target.data_directory)
            .output()
            .unwrap()
    }

    /// Runs `sql` on the database file and returns the first column of its rows.
    #[tokio::main(flavor = "current_thread")]
    pub async fn run_sql(&self, sql: &str) -> Vec<String> {
        let file = self.data_directory.join(DATABASE_FILE_NAME);
        let database = connect_pool(&file, 1).await.unwrap();
        let statement = Statement::from_string(DbBackend::Sqlite, sql);
        let rows = database.query_all_raw(statement).await.unwrap();
        database.close().await.unwrap();
        rows.iter()
            .map(|row| row.try_get_by_index(0).unwrap())
            .collect()
    }

    /// Runs `serve` and waits until it listens.
    pub fn start_server(&self) -> ServerProcess {
        let (reader, writer) = io::pipe().unwrap();
        let mut command = self.build_command("serve");
        command.stdout(writer.try_clone().unwrap()).stderr(writer);
        let (sender, log_lines) = mpsc::channel();
        thread::spawn(move || {
            let mut lines = BufReader::new(reader).lines().map_while(Result::ok);
            lines.try_for_each(|line| sender.send(line))
        });
        let mut server = ServerProcess {
            address: String::new(),
            child: command.spawn().unwrap(),
            log_lines,
        };
        // Closes this process's ends of the pipe, so that the log ends when the server exits.
        drop(command);
        server.address = server.wait_for_log("listening on ");
        server
    }
}

/// Killed when dropped.
pub struct ServerProcess {
    pub address: String,
    child: Child,
    log_lines: Receiver<String>,
}

impl ServerProcess {
    pub fn create_client(&self) -> Client {
        Client::new(&self.address)
    }

    pub fn send_signal(&self, signal: Signal) {
        kill_process(Pid::from_child(&self.child), signal).unwrap();
    }

    /// Skips log lines until one contains `text`, and returns the rest of that line.
    pub fn wait_for_log(&self, text: &str) -> String {
        let mut skipped_lines = Vec::new();
        while let Ok(line) = self.log_lines.recv_timeout(WAIT_TIMEOUT) {
            if let Some((_, rest)) = line.split_once(text) {
                return rest.to_owned();
            }
            skipped_lines.push(line);
        }
        panic!("the log lacks {text:?}: {skipped_lines:#?}");
    }

    /// Returns the exit status and the unread part of the log.
    pub fn wait_for_exit(mut self) -> (ExitStatus, String) {
        let mut lines = Vec::new();
        loop {
            match self.log_lines.recv_timeout(WAIT_TIMEOUT) {
                Ok(line) => lines.push(line),
                Err(RecvTimeoutError::Timeout) => panic!("the server did not exit: {lines:#?}"),
                Err(RecvTimeoutError::Disconnected) => break,
            }
        }
        (self.child.wait().unwrap(), lines.join("\n"))
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

#[track_caller]
pub fn assert_failure(output: &Output, expected_message: &str) {
    let message = String::from_utf8_lossy(&output.stderr);
    assert_eq!(output.status.code(), Some(1), "{message}");
    assert!(message.contains(expected_message), "{message}");
}
