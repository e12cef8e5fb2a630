// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Generate a plan draft.
         * @description Repeating a request with the same `Idempotency-Key` returns the stored draft, or 409 with `Retry-After` (seconds) while it is being generated. A key whose attempt failed runs again.
         */
        post: operations["createPlan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/entitlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the install's Pro entitlement. */
        get: operations["getEntitlement"];
        /**
         * Verify a store receipt and link its subscription to the install.
         * @description A genuine receipt whose subscription expired or was refunded gives 200 with `pro` false.
         */
        put: operations["putEntitlement"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server can query its database. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Health */
        Health: {
            /**
             * Status
             * @constant
             */
            status: "ok";
        };
        /**
         * ErrorBody
         * @description The body of every error response.
         */
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            /**
             * Message
             * @description Technical detail for developers, not for display.
             */
            message: string;
        };
        /** Entitlement */
        Entitlement: {
            /** Pro */
            pro: boolean;
            /** Trialendsat */
            trialEndsAt: string | null;
            /**
             * Lastverified
             * Format: date-time
             * @description When the store last confirmed the subscription; the current time if there is none.
             */
            lastVerified: string;
            /**
             * Freeworkoutsused
             * @description The highest count that this install has sent.
             */
            freeWorkoutsUsed: number;
            subscription: components["schemas"]["SubscriptionSummary"] | null;
        };
        /** ReceiptRequest */
        ReceiptRequest: {
            store: components["schemas"]["Store"];
            /**
             * Receipt
             * @description StoreKit 2's signed transaction (`jwsRepresentation`), or Play Billing's purchase token.
             */
            receipt: string;
        };
        /** PlanRequest */
        PlanRequest: {
            /**
             * Requesttext
             * @description The lifter's own words. When empty, the plan follows from the context alone.
             */
            requestText: string;
            context: components["schemas"]["TrainingContext"];
            /**
             * Freeworkoutsused
             * @description Completed workouts. The server keeps the highest count and sends it to no provider.
             */
            freeWorkoutsUsed: number;
        };
        /** PlanHeaders */
        PlanHeaders: {
            /**
             * Idempotency-Key
             * @description A random value, such as a UUID. Keep it to retry; replace it for a new body.
             */
            "Idempotency-Key": string;
        };
        /**
         * PlanDraft
         * @description A weekly training plan for the lifter to accept or discard.
         */
        PlanDraft: {
            /** Name */
            name: string;
            /**
             * Rationale
             * @description Why the plan suits the lifter, or what changed from the current plan.
             */
            rationale: string;
            /** Days */
            days: components["schemas"]["DraftDay"][];
        };
        /**
         * ErrorCode
         * @description Stable identifier of an error. Clients branch on it, never on the message.
         * @enum {string}
         */
        ErrorCode: "bad_request" | "unauthorized" | "pro_required" | "not_found" | "method_not_allowed" | "plan_in_progress" | "body_too_large" | "unsupported_media_type" | "invalid_request" | "idempotency_key_reused" | "invalid_receipt" | "free_limit_reached" | "daily_limit_reached" | "monthly_limit_reached" | "ip_limit_reached" | "internal_error" | "unusable_draft" | "provider_unavailable" | "budget_exhausted" | "server_busy" | "store_unavailable" | "database_unavailable";
        /**
         * ProductId
         * @enum {string}
         */
        ProductId: "app.ironsage.pro.monthly" | "app.ironsage.pro.yearly";
        /**
         * SubscriptionStatus
         * @description `trial`, `active` and `grace` grant Pro. `expired` includes paused and on-hold states.
         * @enum {string}
         */
        SubscriptionStatus: "trial" | "active" | "grace" | "pending" | "expired" | "revoked";
        /** SubscriptionSummary */
        SubscriptionSummary: {
            productId: components["schemas"]["ProductId"];
            status: components["schemas"]["SubscriptionStatus"];
            /** Expiresat */
            expiresAt: string | null;
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "appStore" | "googlePlay";
        /**
         * CurrentPlan
         * @description The plan to adjust. Its presence asks for changes in place of a new plan.
         */
        CurrentPlan: {
            /** Name */
            name: string;
            /** Days */
            days: components["schemas"]["CurrentPlanDay"][];
            /** Stalls */
            stalls: components["schemas"]["Stall"][];
            /**
             * Misseddays
             * @description Recent dates whose planned workout was skipped or not done.
             */
            missedDays: string[];
        };
        /** CurrentPlanDay */
        CurrentPlanDay: {
            /**
             * Weekday
             * @description 0 is Sunday and 6 is Saturday.
             */
            weekday: number;
            /** Name */
            name: string;
            /** Exercises */
            exercises: components["schemas"]["PlanExercise"][];
        };
        /**
         * Equipment
         * @enum {string}
         */
        Equipment: "barbell" | "specialtyBar" | "dumbbell" | "machine" | "cable" | "kettlebell" | "band" | "pullUpBar" | "bodyweight";
        /**
         * Experience
         * @enum {string}
         */
        Experience: "novice" | "intermediate" | "advanced";
        /**
         * Goal
         * @enum {string}
         */
        Goal: "strength" | "muscle" | "lean" | "fitness";
        /**
         * Lift
         * @description A movement that the lifter trains. All its weights are in `unit`.
         */
        Lift: {
            /** Movementname */
            movementName: string;
            loadType: components["schemas"]["LoadType"];
            unit: components["schemas"]["Unit"];
            target?: components["schemas"]["LiftTarget"] | null;
            /**
             * Recentresults
             * @description Newest first.
             */
            recentResults: components["schemas"]["LiftResult"][];
        };
        /**
         * LiftResult
         * @description The working sets of one lift in one session.
         */
        LiftResult: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Sets */
            sets: components["schemas"]["LoggedSet"][];
        };
        /** LiftTarget */
        LiftTarget: {
            /** Setcount */
            setCount: number;
            /**
             * Reps
             * @description Seconds when loadType is timed.
             */
            reps: number;
            /**
             * Weight
             * @description Null before the first session.
             */
            weight: string | null;
        };
        /**
         * LoadType
         * @enum {string}
         */
        LoadType: "external" | "bodyweight" | "assisted" | "timed";
        /** LoggedSet */
        LoggedSet: {
            /**
             * Weight
             * @description Null when no weight was entered.
             */
            weight: string | null;
            /**
             * Reps
             * @description Seconds when loadType is timed.
             */
            reps: number;
            /** Rpe */
            rpe?: number | null;
        };
        /**
         * MuscleGroup
         * @enum {string}
         */
        MuscleGroup: "chest" | "back" | "legs" | "shoulders" | "arms" | "core";
        /**
         * PlanExercise
         * @description A movement with its sets, rep range, increment and rest.
         */
        PlanExercise: {
            /** Movementname */
            movementName: string;
            /** @description Null for an imported movement whose muscles are unknown. */
            muscleGroup: components["schemas"]["MuscleGroup"] | null;
            equipment: components["schemas"]["Equipment"];
            loadType: components["schemas"]["LoadType"];
            /** Setcount */
            setCount: number;
            /**
             * Repmin
             * @description Reps, at most 50; or seconds when loadType is timed.
             */
            repMin: number;
            /**
             * Repmax
             * @description Reps, at most 50; or seconds when loadType is timed.
             */
            repMax: number;
            unit: components["schemas"]["Unit"];
            /**
             * Increment
             * @description A decimal from 0 to 1000 with at most 3 decimal places, such as "62.5".
             */
            increment: string;
            /** Restsec */
            restSec: number;
            /**
             * Pairlabel
             * @description The two exercises of a day with the same label alternate as a pair. Null when unpaired.
             */
            pairLabel: string | null;
        };
        /** Profile */
        Profile: {
            goal: components["schemas"]["Goal"];
            experience: components["schemas"]["Experience"];
        };
        /** Schedule */
        Schedule: {
            /** Weekdays */
            weekdays: number[];
        };
        /** Stall */
        Stall: {
            /** Movementname */
            movementName: string;
            /**
             * Failstreak
             * @description Consecutive sessions that missed the target.
             */
            failStreak: number;
            /**
             * Wasreset
             * @description Whether a stall reset recently reduced the weight.
             */
            wasReset: boolean;
        };
        /**
         * TrainingContext
         * @description What the lifter previewed and chose to send. Every part but `unit` is optional.
         */
        TrainingContext: {
            unit: components["schemas"]["Unit"];
            profile?: components["schemas"]["Profile"] | null;
            schedule?: components["schemas"]["Schedule"] | null;
            /** Equipment */
            equipment?: components["schemas"]["Equipment"][] | null;
            /** Lifts */
            lifts?: components["schemas"]["Lift"][] | null;
            currentPlan?: components["schemas"]["CurrentPlan"] | null;
        };
        /**
         * Unit
         * @enum {string}
         */
        Unit: "kg" | "lb";
        /** DraftDay */
        DraftDay: {
            /**
             * Weekday
             * @description 0 is Sunday and 6 is Saturday.
             */
            weekday: number;
            /** Name */
            name: string;
            /** Exercises */
            exercises: components["schemas"]["DraftExercise"][];
        };
        /** DraftExercise */
        DraftExercise: {
            /** Movementname */
            movementName: string;
            muscleGroup: components["schemas"]["MuscleGroup"];
            equipment: components["schemas"]["Equipment"];
            loadType: components["schemas"]["LoadType"];
            /** Setcount */
            setCount: number;
            /**
             * Repmin
             * @description Reps, at most 50; or seconds when loadType is timed.
             */
            repMin: number;
            /**
             * Repmax
             * @description Reps, at most 50; or seconds when loadType is timed.
             */
            repMax: number;
            unit: components["schemas"]["Unit"];
            /**
             * Increment
             * @description A decimal from 0 to 1000 with at most 3 decimal places, such as "62.5".
             */
            increment: string;
            /** Restsec */
            restSec: number;
            /**
             * Pairlabel
             * @description The two exercises of a day with the same label alternate as a pair. Null when unpaired.
             */
            pairLabel: string | null;
            /**
             * Startingweight
             * @description Null when the lifter should choose the weight on the first set.
             */
            startingWeight: string | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    createPlan: {
        parameters: {
            query?: never;
            header: {
                /** @description A random value, such as a UUID. Keep it to retry; replace it for a new body. */
                "Idempotency-Key": string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PlanRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PlanDraft"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description pro_required */
            402: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description plan_in_progress */
            409: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description body_too_large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description unsupported_media_type */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description invalid_request, idempotency_key_reused */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description free_limit_reached, daily_limit_reached, monthly_limit_reached, ip_limit_reached */
            429: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description unusable_draft */
            502: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description provider_unavailable, budget_exhausted, server_busy, store_unavailable, database_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getEntitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description store_unavailable, database_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    putEntitlement: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReceiptRequest"];
            };
        };
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Entitlement"];
                };
            };
            /** @description bad_request */
            400: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description unauthorized */
            401: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description body_too_large */
            413: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description unsupported_media_type */
            415: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description invalid_request, invalid_receipt */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description store_unavailable, database_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Unprocessable Content */
            422: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
            /** @description database_unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
