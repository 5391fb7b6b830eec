"""A loopback TCP proxy in front of the test database, so that a test can cut or freeze it."""

import asyncio
import os
from contextlib import suppress

from sqlalchemy import make_url


class DatabaseProxy:
    def __init__(self, database_url):
        self.target = make_url(database_url)
        self.port = 0
        self.connection_count = 0
        self.writers = []
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()

    @property
    def url(self):
        url = self.target.set(host="127.0.0.1", port=self.port).difference_update_query(["host"])
        return url.render_as_string(hide_password=False)

    async def start(self):
        self.server = await asyncio.start_server(self.handle_client, "127.0.0.1", self.port)
        self.port = self.server.sockets[0].getsockname()[1]

    def stop(self):
        self.server.close()
        self.is_forwarding.set()
        for writer in self.writers:
            writer.transport.abort()

    async def open_target_connection(self):
        host = self.target.host or self.target.query.get("host", "localhost")
        port = self.target.port or int(os.environ.get("PGPORT", 5432))
        if host.startswith("/"):
            return await asyncio.open_unix_connection(f"{host}/.s.PGSQL.{port}")
        return await asyncio.open_connection(host, port)

    async def handle_client(self, client_reader, client_writer):
        self.connection_count += 1
        target_reader, target_writer = await self.open_target_connection()
        self.writers += [client_writer, target_writer]
        await asyncio.gather(
            self.forward_bytes(client_reader, target_writer),
            self.forward_bytes(target_reader, client_writer),
        )

    async def forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(chunk)
        writer.close()
