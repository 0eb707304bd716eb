use std::sync::{Arc, Mutex};

use axum_test::TestRequest;
use piyola_server::database::Database;
use sea_orm::{ConnectionTrait, Statement};

use super::test_app::TestApp;

/// The SQL statements that the server has run.
pub struct QueryLog(Arc<Mutex<Vec<Statement>>>);

impl QueryLog {
    pub fn attach_to(database: &mut Database) -> Self {
        let log = Self(Arc::default());
        for pool in [&mut database.reader, &mut database.writer] {
            let statements = Arc::clone(&log.0);
            pool.set_metric_callback(move |info| {
                statements.lock().unwrap().push(info.statement.clone())
            });
        }
        log
    }

    fn take_statements(&self) -> Vec<Statement> {
        std::mem::take(&mut self.0.lock().unwrap())
    }
}

impl TestApp {
    /// Sends `request`, which must succeed, and returns the statements that it ran.
    pub async fn record_statements(&self, request: TestRequest) -> Vec<Statement> {
        self.query_log.take_statements();
        request.await.assert_status_success();
        self.query_log.take_statements()
    }

    /// Returns the query plans of the statements that `request` runs, one step per line.
    pub async fn explain_request(&self, request: TestRequest) -> String {
        let mut steps: Vec<String> = Vec::new();
        for mut statement in self.record_statements(request).await {
            statement.sql.insert_str(0, "EXPLAIN QUERY PLAN ");
            let rows = self.state.database.reader.query_all_raw(statement).await;
            for row in rows.unwrap() {
                steps.push(row.try_get("", "detail").unwrap());
            }
        }
        steps.join("\n")
    }
}
