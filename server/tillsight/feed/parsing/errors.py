"""The errors of a file."""

from tillsight.feed.schemas import FeedError

MAX_ERROR_COUNT = 100
MAX_QUOTED_LENGTH = 40


class FileError(Exception):
    """The rest of the file cannot be read."""

    def __init__(self, line: int, message: str, column: str | None = None) -> None:
        super().__init__(message)
        self.line = line
        self.column = column


class ErrorLog:
    """The errors of one dataset. Reading stops once it is full."""

    def __init__(self, dataset_name: str) -> None:
        self.dataset_name = dataset_name
        self.errors: list[FeedError] = []

    @property
    def is_full(self) -> bool:
        return len(self.errors) >= MAX_ERROR_COUNT

    def add_error(self, line: int, column: str | None, message: str) -> None:
        self.errors.append(FeedError(dataset=self.dataset_name, line=line, column=column, message=message))

    def get_sorted_errors(self) -> list[FeedError]:
        return sorted(self.errors, key=lambda error: error.line or 0)


def quote_value(value: str) -> str:
    """Return `value` for an error message: shortened, and with control characters escaped."""
    return repr(value if len(value) <= MAX_QUOTED_LENGTH else f"{value[:MAX_QUOTED_LENGTH]}…")
