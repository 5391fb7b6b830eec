import json
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

import httpx

from qalada.integrations.expo_push import MAX_MESSAGES_PER_REQUEST, MAX_RECEIPTS_PER_REQUEST

JsonObject = dict[str, Any]


def create_error_result(error: str) -> JsonObject:
    return {"status": "error", "message": error, "details": {"error": error}}


def create_error_response(status_code: int) -> httpx.Response:
    return httpx.Response(status_code, json={"errors": [{"message": "The request failed"}]})


@dataclass
class FakeExpoPush:
    """Expo's `/push/send` and `/push/getReceipts`."""

    # The accepted messages as they were sent, by ticket ID.
    messages_by_ticket: dict[str, JsonObject] = field(default_factory=dict)
    # Error codes by push token.
    ticket_errors: dict[str, str] = field(default_factory=dict)
    receipt_errors: dict[str, str] = field(default_factory=dict)
    # The Expo project of each token that is not the app's.
    foreign_projects: dict[str, str] = field(default_factory=dict)
    # When set, every request fails with this status.
    failure_status_code: int | None = None

    @property
    def messages(self) -> list[JsonObject]:
        return list(self.messages_by_ticket.values())

    def reset(self) -> None:
        self.messages_by_ticket.clear()
        self.ticket_errors.clear()
        self.receipt_errors.clear()
        self.foreign_projects.clear()
        self.failure_status_code = None

    def handle_request(self, request: httpx.Request) -> httpx.Response:
        if self.failure_status_code:
            return create_error_response(self.failure_status_code)
        body = json.loads(request.content)
        if request.url.path == "/--/api/v2/push/send" and len(body) <= MAX_MESSAGES_PER_REQUEST:
            return self.send_messages(body)
        if request.url.path == "/--/api/v2/push/getReceipts":
            ticket_ids = body["ids"]
            if len(ticket_ids) <= MAX_RECEIPTS_PER_REQUEST:
                return httpx.Response(200, json={"data": self.create_receipts(ticket_ids)})
        return create_error_response(400)

    def send_messages(self, messages: list[JsonObject]) -> httpx.Response:
        if len({self.foreign_projects.get(message["to"]) for message in messages}) > 1:
            return httpx.Response(400, json={"errors": [{"code": "PUSH_TOO_MANY_EXPERIENCE_IDS"}]})
        return httpx.Response(200, json={"data": [self.create_ticket(item) for item in messages]})

    def create_ticket(self, message: JsonObject) -> JsonObject:
        if error := self.ticket_errors.get(message["to"]):
            return create_error_result(error)
        ticket_id = str(uuid4())
        self.messages_by_ticket[ticket_id] = message
        return {"status": "ok", "id": ticket_id}

    def create_receipts(self, ticket_ids: list[str]) -> JsonObject:
        errors = {
            ticket_id: self.receipt_errors.get(message["to"])
            for ticket_id, message in self.messages_by_ticket.items()
            if ticket_id in ticket_ids
        }
        return {
            ticket_id: create_error_result(error) if error else {"status": "ok"}
            for ticket_id, error in errors.items()
        }
