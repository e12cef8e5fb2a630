"""Valid JSON bodies. Keyword arguments replace their fields."""


def build_plan_exercise(**fields):
    return {
        "movementName": "Bench Press",
        "muscleGroup": "chest",
        "equipment": "barbell",
        "loadType": "external",
        "setCount": 3,
        "repMin": 8,
        "repMax": 12,
        "unit": "kg",
        "increment": "2.5",
        "restSec": 90,
        "pairLabel": None,
    } | fields


def build_draft_exercise(**fields):
    return build_plan_exercise(startingWeight="62.5") | fields


def build_day(**fields):
    return {"weekday": 1, "name": "Upper A", "exercises": [build_draft_exercise()]} | fields


def build_draft(**fields):
    return {"name": "Upper/Lower", "rationale": "It fits.", "days": [build_day()]} | fields


def build_plan_request(**fields):
    return {"requestText": "Three days", "context": {"unit": "kg"}, "freeWorkoutsUsed": 0} | fields


def build_full_context():
    lift = {
        "movementName": "Bench Press",
        "loadType": "external",
        "unit": "kg",
        "target": {"setCount": 3, "reps": 8, "weight": "62.5"},
        "recentResults": [
            {"date": "2026-03-02", "sets": [{"weight": "62.5", "reps": 7, "rpe": 9.5}]}
        ],
    }
    return {
        "unit": "kg",
        "profile": {"goal": "strength", "experience": "intermediate"},
        "schedule": {"weekdays": [1, 3, 5]},
        "equipment": ["barbell", "pullUpBar"],
        "lifts": [lift],
        "currentPlan": {
            "name": "Starter",
            "days": [build_day(exercises=[build_plan_exercise()])],
            "stalls": [{"movementName": "Bench Press", "failStreak": 2, "wasReset": False}],
            "missedDays": ["2026-02-27"],
        },
    }
