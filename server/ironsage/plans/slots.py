"""Caps a worker's concurrent provider calls, so that threads remain for other requests."""

from threading import BoundedSemaphore
from typing import cast

from flask import Flask, current_app

EXTENSION_NAME = "ironsage.plan_slots"


def init_plan_slots(app: Flask, slot_count: int) -> None:
    app.extensions[EXTENSION_NAME] = BoundedSemaphore(slot_count)


def get_plan_slots() -> BoundedSemaphore:
    return cast(BoundedSemaphore, current_app.extensions[EXTENSION_NAME])
