"""Keeps one trained classifier per process, and trains the next one in the background."""

import logging
import threading
from concurrent.futures import Future, ThreadPoolExecutor

from django.db import DatabaseError, connection

from apps.assistant.retrieval.classifier import SheetClassifier
from apps.assistant.retrieval.index import SheetIndex
from apps.content.content_tool import ContentToolError
from apps.content.errors import ContentUnavailableError
from apps.content.selectors import AssistantContent, get_assistant_content

logger = logging.getLogger(__name__)


class ClassifierCache:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="assistant-training")
        self._content: AssistantContent | None = None
        self._training: Future[SheetClassifier] | None = None
        self._classifier: SheetClassifier | None = None

    def get_classifier(self, content: AssistantContent) -> SheetClassifier:
        """Return the newest trained classifier. Blocks only while the process has none."""
        with self._lock:
            if self._training is None or self._content is not content:
                self._content = content
                self._training = self._executor.submit(self._train_classifier, content)
            training = self._training
        return self._classifier or training.result()

    def _train_classifier(self, content: AssistantContent) -> SheetClassifier:
        try:
            self._classifier = SheetClassifier(content)
        except Exception:
            logger.exception("Training failed for release %s", content.version)
            raise
        return self._classifier


classifier_cache = ClassifierCache()


def get_sheet_index() -> SheetIndex:
    try:
        content = get_assistant_content()
    except ContentToolError as error:
        logger.error("Sheets not rendered: %s", error)
        raise ContentUnavailableError("The published sheets cannot be rendered.") from error
    if content is None or not content.sheets:
        raise ContentUnavailableError
    return SheetIndex(content.sheets, classifier_cache.get_classifier(content))


def preload_sheet_index() -> None:
    """Train the classifier when the server starts, so that the first question does not wait."""

    def load_index() -> None:
        try:
            get_sheet_index()
        except (ContentUnavailableError, DatabaseError) as error:
            logger.warning("The sheet index was not preloaded: %r", error)
        finally:
            connection.close()

    threading.Thread(target=load_index, name="assistant-preload", daemon=True).start()
