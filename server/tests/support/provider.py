import json
import threading
import time
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.support.builders import build_draft

MAX_HOLD_SEC = 60


def build_completion(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return json.dumps({"choices": [{"finish_reason": finish_reason, "message": message}]})


class FakeProvider(ThreadingHTTPServer):
    """A chat completions endpoint on loopback. Tests set its attributes to shape the reply."""

    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), CompletionHandler)
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"
        self.requests = []
        self.status = 200
        self.body = build_completion(json.dumps(build_draft()))
        self.delay_sec = 0
        self.padding_sec = 0
        """Sends whitespace for this long before the body, so that no single read times out."""
        self.can_reply = threading.Event()
        self.can_reply.set()

    @contextmanager
    def hold_replies(self):
        self.can_reply.clear()
        try:
            yield
        finally:
            self.can_reply.set()


class CompletionHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        provider = self.server
        provider.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        provider.can_reply.wait(MAX_HOLD_SEC)
        time.sleep(provider.delay_sec)
        # The client is gone after a missed deadline or a killed worker.
        with suppress(ConnectionError):
            self.send_response(provider.status if self.path == "/v1/chat/completions" else 404)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            for _ in range(provider.padding_sec * 20):
                self.wfile.write(b" ")
                time.sleep(0.05)
            self.wfile.write(provider.body.encode())

    def log_message(self, *args):
        """Keep request lines out of the output."""


@contextmanager
def run_fake_provider():
    with FakeProvider() as provider:
        threading.Thread(target=provider.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield provider
        finally:
            provider.shutdown()
