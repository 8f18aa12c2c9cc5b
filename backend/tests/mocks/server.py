"""A loopback HTTP server that replays configured responses and records the requests."""

import json
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer


@dataclass
class RecordedRequest:
    method: str
    path: str
    headers: Message
    body: bytes

    def parse_json(self):
        return json.loads(self.body)


class _Handler(BaseHTTPRequestHandler):
    def handle_request(self):
        body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(RecordedRequest(self.command, self.path, self.headers, body))
        status_code, payload = self.server.responses.get((self.command, self.path), (404, {}))
        if status_code is None:
            return
        content = payload if isinstance(payload, bytes) else json.dumps(payload).encode()
        self.send_response(status_code)
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)

    do_GET = do_POST = handle_request  # noqa: N815

    def log_message(self, *_arguments):
        """Disable the access log."""


class MockServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.responses = {}

    def set_response(self, method, path, payload=b"", status_code=200):
        self.responses[method, path] = (status_code, payload)

    def drop_connections(self, method, path):
        self.responses[method, path] = (None, None)

    def get_requests(self, path):
        return [request for request in self.requests if request.path == path]
