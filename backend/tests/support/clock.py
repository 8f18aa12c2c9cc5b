"""The clock of the test process, which the API under test shares."""

from datetime import timedelta

import time_machine

from app.core.clock import get_current_time


def advance_clock(**duration):
    """Return a context manager. `duration` takes the arguments of `timedelta`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))
