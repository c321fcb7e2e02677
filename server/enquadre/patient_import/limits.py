from enquadre.core.errors import RequestError

MAX_FILE_MEGABYTES = 5
MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 2**20
# An XLSX is a ZIP archive. This bounds the time and memory that reading its members can take.
MAX_UNCOMPRESSED_BYTE_COUNT = 30 * 2**20
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 100
# The header is looked for in this many sheets, and among this many non-empty rows of each.
MAX_SHEET_COUNT = 20
HEADER_SEARCH_ROW_COUNT = 30


def build_limit_error(code: str, limit: int) -> RequestError:
    return RequestError(
        code=code, message=f"file exceeds limit={limit} ({code})", field="file", params={"limit": str(limit)}
    )
