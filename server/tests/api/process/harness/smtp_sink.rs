use std::io::{self, BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};
use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::mpsc::{self, Receiver, Sender};
use std::thread;

use super::WAIT_TIMEOUT;

/// An SMTP server that accepts every message, or drops every connection while it is unavailable.
pub struct SmtpSink {
    pub url: String,
    is_available: Arc<AtomicBool>,
    messages: Receiver<String>,
}

impl SmtpSink {
    pub fn new() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let (sender, messages) = mpsc::channel();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            is_available: Arc::new(AtomicBool::new(true)),
            messages,
        };
        let is_available = sink.is_available.clone();
        thread::spawn(move || {
            for stream in listener.incoming().flatten() {
                if is_available.load(Ordering::SeqCst) {
                    let sender = sender.clone();
                    thread::spawn(move || serve_connection(&stream, &sender));
                }
            }
        });
        sink
    }

    pub fn set_available(&self, is_available: bool) {
        self.is_available.store(is_available, Ordering::SeqCst);
    }

    /// Returns the next message with its headers, as it was transferred.
    pub fn wait_for_message(&self) -> String {
        self.messages.recv_timeout(WAIT_TIMEOUT).unwrap()
    }
}

fn serve_connection(mut stream: &TcpStream, messages: &Sender<String>) -> io::Result<()> {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    stream.write_all(b"220 ready\r\n")?;
    while let Some(command) = lines.next() {
        if command == "DATA" {
            stream.write_all(b"354 continue\r\n")?;
            let message: Vec<String> = lines.by_ref().take_while(|line| line != ".").collect();
            messages.send(message.join("\n")).ok();
        }
        stream.write_all(b"250 ok\r\n")?;
    }
    Ok(())
}
