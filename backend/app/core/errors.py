"""Errors that services raise and that the API returns as `{code, message, field}`."""


class ApiError(Exception):
    status_code: int

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is missing, expired or revoked.")


class SubscriptionRequiredError(ApiError):
    status_code = 402

    def __init__(self, message: str) -> None:
        super().__init__("subscription_required", message)


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for another user's row, so that its existence is not revealed."""

    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"The {resource_name} does not exist.")


class ConflictError(ApiError):
    status_code = 409


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
