from apps.content.snapshots import JsonObject


class ContentError(Exception):
    """A content operation was refused and changed nothing."""


class StaleRevisionError(ContentError):
    """The content changed after the page that requested the operation was loaded."""


class SelfReviewError(ContentError):
    """The reviewer is the last editor of the draft."""


class DuplicateSlugError(ContentError):
    """The section already has an item with this slug."""


class NothingToPublishError(ContentError):
    """The release would equal the latest one."""


class NoReleaseError(ContentError):
    """The operation requires a first release; `import_content` creates it."""


class InvalidReleaseError(ContentError):
    def __init__(self, errors: list[JsonObject]) -> None:
        super().__init__(f"the release has {len(errors)} validation errors")
        self.errors = errors


class InvalidFormFileError(ContentError):
    """The file is not a readable, unencrypted PDF."""


class FormFileTooLargeError(ContentError):
    """The file exceeds MAX_FORM_FILE_BYTES."""


class MissingFormFieldsError(ContentError):
    def __init__(self, field_names: list[str]) -> None:
        super().__init__(f"the PDF lacks the mapped fields {field_names}")
        self.field_names = field_names
