from unittest.mock import AsyncMock, Mock

import pytest

from qalada.core.watchdog import Watchdog


@pytest.mark.parametrize(
    ("probe_results", "expected_termination"), [([False, True], False), ([False, False], True)]
)
async def test_connections_close_only_after_two_failed_probes(probe_results, expected_termination):
    watchdog = Watchdog(AsyncMock(side_effect=probe_results))
    connection = Mock()
    watchdog.add_connection(connection)

    await watchdog.start_probe()

    assert connection.terminate.called is expected_termination
