// Generated from openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/meals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Meals */
        get: operations["list_meals"];
        put?: never;
        /** Create Meal */
        post: operations["create_meal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals/{meal_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete Meal */
        delete: operations["delete_meal"];
        options?: never;
        head?: never;
        /** Update Meal */
        patch: operations["update_meal"];
        trace?: never;
    };
    "/meals/{meal_id}/answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Answer Question */
        post: operations["answer_question"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals/{meal_id}/retry": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Retry Meal */
        post: operations["retry_meal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals/{meal_id}/description": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Describe Meal */
        put: operations["describe_meal"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/meals/{meal_id}/foods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Enter Meal Manually */
        put: operations["enter_meal_manually"];
        /** Add Food */
        post: operations["add_food"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Sync Page */
        get: operations["get_sync_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circle/today": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Circle */
        get: operations["get_circle"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/circle/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Search Member */
        post: operations["search_member"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send Request */
        post: operations["send_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{member_id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Request */
        post: operations["accept_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{member_id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline Request */
        post: operations["decline_request"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friendships/{member_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End Friendship */
        delete: operations["end_friendship"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{member_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block Member */
        put: operations["block_member"];
        post?: never;
        /** Unblock Member */
        delete: operations["unblock_member"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reactions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Save Reaction */
        post: operations["save_reaction"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reactions/{meal_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Meal Reactions */
        get: operations["list_meal_reactions"];
        put?: never;
        post?: never;
        /** Delete Reaction */
        delete: operations["delete_reaction"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Report */
        post: operations["create_report"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign Out */
        delete: operations["sign_out"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/foods/{food_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Food */
        delete: operations["remove_food"];
        options?: never;
        head?: never;
        /** Update Food */
        patch: operations["update_food"];
        trace?: never;
    };
    "/guide/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview Guide */
        post: operations["preview_guide"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save Guide */
        put: operations["save_guide"];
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
        /**
         * Check Health
         * @description Answers 200 when PostgreSQL and Redis respond, and 503 otherwise.
         */
        get: operations["check_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload Photo
         * @description A client-generated `photoKey` makes the upload idempotent.
         */
        post: operations["upload_photo"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{photo_key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Photo */
        get: operations["get_photo"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        /** Delete Account */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/me/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Clear Corrections */
        delete: operations["clear_corrections"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register Push Token */
        put: operations["register_push_token"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscriptions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Submit Purchase */
        post: operations["submit_purchase"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Weight */
        post: operations["create_weight"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/weights/{weight_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update Weight */
        put: operations["update_weight"];
        post?: never;
        /** Delete Weight */
        delete: operations["delete_weight"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /**
         * ActivityFactor
         * @enum {number}
         */
        ActivityFactor: 1.2 | 1.375 | 1.55 | 1.725;
        /** Body_upload_photo */
        Body_upload_photo: {
            /**
             * File
             * Format: binary
             */
            file: string;
            /** Photokey */
            photoKey?: string | null;
        };
        /** CircleResponse */
        CircleResponse: {
            /** Friends */
            friends: components["schemas"]["Friend"][];
            /** Incomingrequests */
            incomingRequests: components["schemas"]["Member"][];
            /** Outgoingrequests */
            outgoingRequests: components["schemas"]["Member"][];
            /** Blockedmembers */
            blockedMembers: components["schemas"]["Member"][];
            /**
             * Receivedreactions
             * @description Reactions to the viewer's own meals of today.
             */
            receivedReactions: components["schemas"]["ReceivedReaction"][];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /** Field */
            field: string | null;
        };
        /**
         * FoodAddition
         * @description Without `nutrients` the food is estimated; its `name` may then state an amount.
         */
        FoodAddition: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            nutrients?: components["schemas"]["NutrientsInput"] | null;
            /**
             * Resolvedtext
             * @description The suggestion or unmatched text that this food accounts for.
             */
            resolvedText?: string | null;
        };
        /** FoodResponse */
        FoodResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Amount */
            amount: number;
            /** Unit */
            unit: string;
            /** Grams */
            grams: number | null;
            /** Kcal */
            kcal: number;
            /** Proteing */
            proteinG: number;
            /** Carbsg */
            carbsG: number;
            /** Fatg */
            fatG: number;
            /** Fiberg */
            fiberG: number;
            /**
             * Status
             * @enum {string}
             */
            status: "estimating" | "ready" | "failed";
            /** Confidence */
            confidence: number;
            /** Useredited */
            userEdited: boolean;
            /** Numberstyped */
            numbersTyped: boolean;
            /** Isusual */
            isUsual: boolean;
            /** Isimplausible */
            isImplausible: boolean;
            /** Alternatives */
            alternatives: string[];
            /** Units */
            units: components["schemas"]["UnitOption"][];
            /** Source */
            source: string | null;
        };
        /**
         * FoodUpdate
         * @description An omitted or null field keeps its value.
         */
        FoodUpdate: {
            /** Name */
            name?: string | null;
            /** Amount */
            amount?: number | null;
            /** Unit */
            unit?: string | null;
            nutrients?: components["schemas"]["NutrientsInput"] | null;
        };
        /** Friend */
        Friend: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string;
            /** Meals */
            meals: components["schemas"]["SharedMeal"][];
        };
        /** FriendRequestResult */
        FriendRequestResult: {
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "accepted";
        };
        /**
         * GuideInputs
         * @description With `enabled` false, only `birthDate` is required.
         */
        GuideInputs: {
            /** Enabled */
            enabled: boolean;
            /**
             * Birthdate
             * Format: date
             */
            birthDate: string;
            /** Sex */
            sex?: ("male" | "female") | null;
            /** Heightcm */
            heightCm?: number | null;
            /** Weightkg */
            weightKg?: number | null;
            activity?: components["schemas"]["ActivityFactor"] | null;
            goalKgPerWeek?: components["schemas"]["WeeklyGoal"] | null;
        };
        /** GuidePreview */
        GuidePreview: {
            /** Calorieguide */
            calorieGuide: number | null;
            /** Proteing */
            proteinG: number | null;
            /** Carbsg */
            carbsG: number | null;
            /** Fatg */
            fatG: number | null;
            /** Fiberg */
            fiberG: number;
            steps: components["schemas"]["GuideSteps"] | null;
        };
        /** GuideResponse */
        GuideResponse: {
            /** Calorieguide */
            calorieGuide: number | null;
            /** Proteing */
            proteinG: number | null;
            /** Carbsg */
            carbsG: number | null;
            /** Fatg */
            fatG: number | null;
            /** Fiberg */
            fiberG: number;
            /**
             * Effectivedate
             * Format: date
             */
            effectiveDate: string;
            /** Enabled */
            enabled: boolean;
            /** Sex */
            sex: ("male" | "female") | null;
            /** Heightcm */
            heightCm: number | null;
            /** Weightkg */
            weightKg: number | null;
            activity: components["schemas"]["ActivityFactor"] | null;
            goalKgPerWeek: components["schemas"]["WeeklyGoal"] | null;
        };
        /** GuideSteps */
        GuideSteps: {
            /** Age */
            age: number;
            /** Restingkcal */
            restingKcal: number;
            /** Maintenancekcal */
            maintenanceKcal: number;
            /** Goaladjustmentkcal */
            goalAdjustmentKcal: number;
            /** Roundedkcal */
            roundedKcal: number;
            /** Floorapplied */
            floorApplied: boolean;
        };
        /** HandleLookup */
        HandleLookup: {
            /** Handle */
            handle: string;
        };
        /**
         * KnownFood
         * @description A food whose numbers the user typed or copied from another meal.
         */
        KnownFood: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /** Amount */
            amount: number;
            /** Unit */
            unit: string;
            /** Grams */
            grams?: number | null;
            nutrients: components["schemas"]["NutrientsInput"];
            /**
             * Units
             * @default []
             */
            units?: components["schemas"]["UnitOptionInput"][];
            /**
             * Numberstyped
             * @default true
             */
            numbersTyped?: boolean;
        };
        /** ManualEntry */
        ManualEntry: {
            /** Name */
            name: string;
            /** Foods */
            foods: components["schemas"]["KnownFood"][];
        };
        /** MealAnswer */
        MealAnswer: {
            /**
             * Answer
             * @description Null means “I'm not sure”.
             */
            answer: string | null;
        };
        /** MealDescription */
        MealDescription: {
            /** Text */
            text: string;
        };
        /** MealResponse */
        MealResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Localtime */
            localTime: string | null;
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner" | "snack";
            /**
             * Source
             * @enum {string}
             */
            source: "text" | "photo" | "manual" | "copy";
            /** Name */
            name: string | null;
            /** Text */
            text: string | null;
            /** Note */
            note: string | null;
            /** Photokey */
            photoKey: string | null;
            /** Hiddenfromcircle */
            hiddenFromCircle: boolean;
            /** Portionfactor */
            portionFactor: number;
            /**
             * Status
             * @enum {string}
             */
            status: "estimating" | "needsQuestion" | "ready" | "failed";
            /** Failurecode */
            failureCode: ("no_food_found" | "invalid_image" | "too_many_foods" | "internal_error") | null;
            /** Needsreview */
            needsReview: boolean;
            /** Confidence */
            confidence: number | null;
            /** Kcallow */
            kcalLow: number | null;
            /** Kcalhigh */
            kcalHigh: number | null;
            /** Suggestions */
            suggestions: string[];
            /** Unmatchedtext */
            unmatchedText: string[];
            /** Question */
            question: string | null;
            /** Questionoptions */
            questionOptions: string[] | null;
            /** Questionoptiondetails */
            questionOptionDetails: string[] | null;
            /** Foods */
            foods: components["schemas"]["FoodResponse"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
        };
        /**
         * MealUpdate
         * @description An omitted or null field keeps its value.
         */
        MealUpdate: {
            /** Name */
            name?: string | null;
            /** Slot */
            slot?: ("breakfast" | "lunch" | "dinner" | "snack") | null;
            /** Localdate */
            localDate?: string | null;
            /** Hiddenfromcircle */
            hiddenFromCircle?: boolean | null;
            /**
             * Portionfactor
             * @description The whole meal's size, relative to its estimate.
             */
            portionFactor?: number | null;
            /**
             * Accepted
             * @description The user's “Looks right”.
             */
            accepted?: true | null;
        };
        /** Member */
        Member: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Handle */
            handle: string;
        };
        /**
         * NewKnownMeal
         * @description A meal that needs no estimate, and is therefore free.
         */
        NewKnownMeal: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Localtime */
            localTime?: string | null;
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner" | "snack";
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            source: "manual" | "copy";
            /** Name */
            name: string;
            /** Foods */
            foods: components["schemas"]["KnownFood"][];
            /** Photokey */
            photoKey?: string | null;
        };
        /** NewPhotoMeal */
        NewPhotoMeal: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Localtime */
            localTime?: string | null;
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner" | "snack";
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            source: "photo";
            /**
             * Photokey
             * Format: uuid
             */
            photoKey: string;
            /** Note */
            note?: string | null;
        };
        /** NewReaction */
        NewReaction: {
            /**
             * Mealid
             * Format: uuid
             */
            mealId: string;
            /**
             * Emoji
             * @enum {string}
             */
            emoji: "😋" | "😍" | "👏" | "🙌" | "💪" | "🔥" | "❤️" | "🤩";
        };
        /** NewReport */
        NewReport: {
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /**
             * Reason
             * @enum {string}
             */
            reason: "harassment" | "inappropriate" | "spam" | "underAge" | "other";
            /** Details */
            details?: string | null;
        };
        /** NewTextMeal */
        NewTextMeal: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Localdate
             * Format: date
             */
            localDate: string;
            /** Localtime */
            localTime?: string | null;
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner" | "snack";
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            source: "text";
            /** Text */
            text: string;
        };
        /** NewWeight */
        NewWeight: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Weightkg */
            weightKg: number;
            /** Note */
            note?: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
        };
        /** NutrientsInput */
        NutrientsInput: {
            /** Kcal */
            kcal: number;
            /** Proteing */
            proteinG: number;
            /** Carbsg */
            carbsG: number;
            /** Fatg */
            fatG: number;
            /** Fiberg */
            fiberG: number;
        };
        /** PhotoResponse */
        PhotoResponse: {
            /**
             * Photokey
             * Format: uuid
             */
            photoKey: string;
        };
        /** ProfileResponse */
        ProfileResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Handle */
            handle: string | null;
            /** Birthdate */
            birthDate: string | null;
            /** Timezone */
            timeZone: string;
            /**
             * Theme
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /** Weightunit */
            weightUnit: ("kg" | "lb") | null;
            /** Heightunit */
            heightUnit: ("cm" | "ft") | null;
            /** Guidesetupdone */
            guideSetupDone: boolean;
            /** Freeestimateused */
            freeEstimateUsed: boolean;
            /** Freeestimatemealid */
            freeEstimateMealId: string | null;
            /** Freereestimatesleft */
            freeReestimatesLeft: number;
            /** Proactive */
            proActive: boolean;
            /** Proexpiresat */
            proExpiresAt: string | null;
            /** Correctioncount */
            correctionCount: number;
            /** Reminders */
            reminders: components["schemas"]["ReminderResponse"][];
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * ProfileUpdate
         * @description An omitted or null field keeps its value.
         */
        ProfileUpdate: {
            /** Handle */
            handle?: string | null;
            /** Timezone */
            timeZone?: string | null;
            /** Theme */
            theme?: ("system" | "light" | "dark") | null;
            /** Weightunit */
            weightUnit?: ("kg" | "lb") | null;
            /** Heightunit */
            heightUnit?: ("cm" | "ft") | null;
            reminder?: components["schemas"]["ReminderUpdate"] | null;
        };
        /** PurchaseSubmission */
        PurchaseSubmission: {
            store: components["schemas"]["Store"];
            /** Receipt */
            receipt: string;
        };
        /**
         * PushPlatform
         * @enum {string}
         */
        PushPlatform: "ios" | "android";
        /** PushRegistration */
        PushRegistration: {
            platform: components["schemas"]["PushPlatform"];
            /** Token */
            token: string;
        };
        /** ReceivedReaction */
        ReceivedReaction: {
            /**
             * Mealid
             * Format: uuid
             */
            mealId: string;
            sender: components["schemas"]["Member"];
            /**
             * Emoji
             * @enum {string}
             */
            emoji: "😋" | "😍" | "👏" | "🙌" | "💪" | "🔥" | "❤️" | "🤩";
        };
        /** ReminderResponse */
        ReminderResponse: {
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner";
            /** Enabled */
            enabled: boolean;
            /** Time */
            time: string;
        };
        /** ReminderUpdate */
        ReminderUpdate: {
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner";
            /** Enabled */
            enabled: boolean;
            /** Time */
            time: string;
        };
        /** SessionResponse */
        SessionResponse: {
            /** Token */
            token: string;
            profile: components["schemas"]["ProfileResponse"];
        };
        /** SharedFood */
        SharedFood: {
            /** Name */
            name: string;
            /** Amount */
            amount: number;
            /** Unit */
            unit: string;
            /** Grams */
            grams: number | null;
            /** Kcal */
            kcal: number;
            /** Proteing */
            proteinG: number;
            /** Carbsg */
            carbsG: number;
            /** Fatg */
            fatG: number;
            /** Fiberg */
            fiberG: number;
        };
        /** SharedMeal */
        SharedMeal: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Slot
             * @enum {string}
             */
            slot: "breakfast" | "lunch" | "dinner" | "snack";
            /** Photokey */
            photoKey: string | null;
            /** Foods */
            foods: components["schemas"]["SharedFood"][];
            /**
             * Expiresat
             * Format: date-time
             * @description The owner's next midnight.
             */
            expiresAt: string;
            /**
             * Reaction
             * @description The viewer's own reaction.
             */
            reaction: ("😋" | "😍" | "👏" | "🙌" | "💪" | "🔥" | "❤️" | "🤩") | null;
        };
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** SignInVerification */
        SignInVerification: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
        };
        /**
         * Store
         * @enum {string}
         */
        Store: "appStore" | "googlePlay";
        /** SyncPage */
        SyncPage: {
            /** Cursor */
            cursor: number;
            /** Hasmore */
            hasMore: boolean;
            profile: components["schemas"]["ProfileResponse"];
            /** Guides */
            guides: components["schemas"]["GuideResponse"][];
            /** Meals */
            meals: components["schemas"]["MealResponse"][];
            /** Weights */
            weights: components["schemas"]["WeightResponse"][];
            /** Deletedmealids */
            deletedMealIds: string[];
            /** Deletedweightids */
            deletedWeightIds: string[];
        };
        /** UnitOption */
        UnitOption: {
            /** Unit */
            unit: string;
            /** Grams */
            grams: number;
        };
        /** UnitOptionInput */
        UnitOptionInput: {
            /** Unit */
            unit: string;
            /** Grams */
            grams: number;
        };
        /**
         * WeeklyGoal
         * @enum {number}
         */
        WeeklyGoal: -0.5 | -0.25 | 0 | 0.25;
        /** WeightResponse */
        WeightResponse: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Weightkg */
            weightKg: number;
            /** Note */
            note: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** WeightValues */
        WeightValues: {
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Weightkg */
            weightKg: number;
            /** Note */
            note?: string | null;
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
    list_meals: {
        parameters: {
            query: {
                date: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"][];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_meal: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewTextMeal"] | components["schemas"]["NewPhotoMeal"] | components["schemas"]["NewKnownMeal"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_meal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_meal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MealUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    answer_question: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MealAnswer"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    retry_meal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    describe_meal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MealDescription"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    enter_meal_manually: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ManualEntry"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    add_food: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FoodAddition"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_sync_page: {
        parameters: {
            query?: {
                cursor?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncPage"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_circle: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CircleResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_member: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HandleLookup"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    send_request: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HandleLookup"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FriendRequestResult"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    decline_request: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    end_friendship: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    block_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblock_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                member_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReaction"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_meal_reactions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReceivedReaction"][];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_reaction: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                meal_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_report: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReport"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInVerification"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_food: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                food_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_food: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                food_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FoodUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MealResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_guide: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideInputs"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuidePreview"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    save_guide: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GuideInputs"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuideResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    check_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        [key: string]: string;
                    };
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_photo: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["Body_upload_photo"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PhotoResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_photo: {
        parameters: {
            query?: {
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                photo_key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": unknown;
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    clear_corrections: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    register_push_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRegistration"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    submit_purchase: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PurchaseSubmission"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProfileResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_weight: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewWeight"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeightResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_weight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                weight_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["WeightValues"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WeightResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_weight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                weight_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
