"""Serves a fake's request handler on a loopback port, for tests of the real HTTP stack."""

from collections.abc import Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import httpx

from dev.fakes.transports import RequestHandler


class LoopbackServer(ThreadingHTTPServer):
    # The official-rate backfill opens 15 connections at once.
    request_queue_size = 32


@contextmanager
def serve_handler(handle_request: RequestHandler) -> Iterator[str]:
    """Yield the base URL of a server that answers with `handle_request`."""

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            content = self.rfile.read(int(self.headers.get("content-length", 0)))
            response = handle_request(
                httpx.Request(
                    self.command, self.path, headers=self.headers.items(), content=content
                )
            )
            self.send_response(response.status_code)
            self.end_headers()
            self.wfile.write(response.content)

        def do_POST(self) -> None:
            self.do_GET()

        def log_request(self, *_arguments: object, **_options: object) -> None:
            """The base class prints every request."""

    with LoopbackServer(("127.0.0.1", 0), Handler) as server:
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()
