import pytest

from tests.support.builders import build_draft, build_full_context
from tests.support.client import get_error


@pytest.mark.parametrize("workout_count", [0, 1, 2])
def test_create_plan_returns_draft_before_three_workouts(client, workout_count):
    response = client.create_plan(freeWorkoutsUsed=workout_count)

    assert (response.status_code, response.json) == (200, build_draft())


def test_create_plan_accepts_logged_weight_above_1000_lb(client):
    context = build_full_context()
    context["lifts"][0] |= {"unit": "lb", "target": {"setCount": 3, "reps": 8, "weight": "1100"}}

    assert client.create_plan(context=context).status_code == 200


def test_create_plan_accepts_current_exercise_without_muscle_group(client):
    context = build_full_context()
    context["currentPlan"]["days"][0]["exercises"][0]["muscleGroup"] = None

    assert client.create_plan(context=context).status_code == 200


def test_create_plan_returns_402_after_three_workouts(client, provider):
    response = client.create_plan(freeWorkoutsUsed=3)

    assert get_error(response) == (402, "pro_required")
    assert provider.requests == []


def test_create_plan_keeps_highest_workout_count(client):
    client.create_plan(freeWorkoutsUsed=3)

    assert get_error(client.create_plan(freeWorkoutsUsed=0)) == (402, "pro_required")


def test_create_plan_returns_draft_after_three_workouts_with_pro(client, google_play):
    client.put_receipt(google_play.set_subscription())

    assert client.create_plan(freeWorkoutsUsed=3).status_code == 200


def test_create_plan_returns_402_with_expired_subscription(client, google_play):
    client.put_receipt(google_play.set_subscription("EXPIRED", days_left=-1))

    assert get_error(client.create_plan(freeWorkoutsUsed=3)) == (402, "pro_required")


def test_create_plan_detects_renewal_of_expired_subscription(client, google_play):
    client.put_receipt(google_play.set_subscription("ON_HOLD", days_left=-1))
    google_play.set_subscription("ACTIVE")

    assert client.create_plan(freeWorkoutsUsed=3).status_code == 200


def test_create_plan_returns_503_when_renewal_cannot_be_checked(client, google_play):
    client.put_receipt(google_play.set_subscription("ON_HOLD", days_left=-1))
    google_play.set_response(status=500)

    assert get_error(client.create_plan(freeWorkoutsUsed=3)) == (503, "store_unavailable")
