from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core.files.uploadedfile import UploadedFile
from django.db.models import QuerySet
from django.utils import timezone

from apps.accounts.callers import Caller, get_or_create_installation
from apps.assistant.answers import build_first_reply, build_follow_up_reply
from apps.assistant.errors import TopicNotFoundError, UnknownSourceError
from apps.assistant.letters.analysis import LetterDetails, analyze_letter
from apps.assistant.letters.uploads import read_uploaded_photo
from apps.assistant.models import Topic
from apps.assistant.replies import Answer, Reply
from apps.assistant.retrieval.cache import get_sheet_index
from apps.assistant.retrieval.index import Query, SheetIndex
from apps.assistant.retrieval.ranking import Ranking
from apps.core.rate_limits import enforce_rate_limits
from apps.entitlements.errors import QuotaExceededError
from apps.entitlements.quota import check_topic_quota, lock_topic_quota


@dataclass(frozen=True)
class Message:
    text: str = ""
    photo: "UploadedFile[Any] | None" = None
    # The user's choice among the candidates of a previous reply.
    sheet_id: str | None = None


@dataclass(frozen=True)
class MessageResult:
    reply: Reply
    letter: LetterDetails | None
    is_new_topic: bool = False


def create_topic(*, caller: Caller, client_id: UUID, message: Message) -> MessageResult:
    """Answer a first message. A topic is stored and counted only when the reply is an Answer."""
    _enforce_message_limits(caller, message)
    topics = _select_topics(caller).filter(client_id=client_id)
    topic = topics.first()
    if topic is not None and message.photo is None:
        return MessageResult(_get_first_answer(topic), letter=None)
    if topic is None:
        try:
            check_topic_quota(caller=caller)
        except QuotaExceededError:
            # A simultaneous request with the same ID may just have consumed the last topic.
            if not topics.exists():
                raise

    index = get_sheet_index()
    # The details of a letter are not stored, so a retry reads its photo again.
    query, letter = _interpret_message(index, message)
    if topic is not None:
        return MessageResult(_get_first_answer(topic), letter)
    reply = build_first_reply(index, query)
    if not isinstance(reply, Answer):
        return MessageResult(reply, letter)

    installation = get_or_create_installation(caller=caller)
    with lock_topic_quota(installation=installation, user=caller.user) as quota:
        topic, is_new_topic = Topic.objects.get_or_create(
            installation=installation,
            client_id=client_id,
            defaults={
                "first_sheet_id": reply.sheet_id,
                "first_answer": reply.text,
                "current_sheet_id": reply.sheet_id,
            },
        )
        if is_new_topic:
            quota.consume_topic()
    return MessageResult(_get_first_answer(topic), letter, is_new_topic)


def answer_follow_up(*, caller: Caller, client_id: UUID, message: Message) -> MessageResult:
    _enforce_message_limits(caller, message)
    topic = (
        _select_topics(caller).select_related("installation").filter(client_id=client_id).first()
    )
    if topic is None:
        raise TopicNotFoundError

    index = get_sheet_index()
    query, letter = _interpret_message(index, message)
    reply = build_follow_up_reply(
        index, query, first_sheet_id=topic.first_sheet_id, current_sheet_id=topic.current_sheet_id
    )
    # Unlike save(), update() tolerates a simultaneous deletion of the topic.
    Topic.objects.filter(id=topic.id).update(
        current_sheet_id=reply.sheet_id if isinstance(reply, Answer) else topic.current_sheet_id,
        updated_at=timezone.now(),
    )
    topic.installation.record_use()
    return MessageResult(reply, letter)


def delete_topics(*, caller: Caller) -> None:
    _select_topics(caller).delete()


def _select_topics(caller: Caller) -> QuerySet[Topic]:
    return Topic.objects.filter(installation__id_digest=caller.installation_digest)


def _get_first_answer(topic: Topic) -> Answer:
    return Answer(topic.first_sheet_id, topic.first_answer)


def _enforce_message_limits(caller: Caller, message: Message) -> None:
    keys_by_limit_name = {
        "assistant_request_per_installation": caller.installation_digest,
        "assistant_request_per_address": caller.address,
    }
    if message.photo is not None:
        keys_by_limit_name["assistant_photo_per_installation"] = caller.installation_digest
    enforce_rate_limits(**keys_by_limit_name)


def _interpret_message(index: SheetIndex, message: Message) -> tuple[Query, LetterDetails | None]:
    if message.sheet_id is not None and message.sheet_id not in index.sheets:
        raise UnknownSourceError
    choice = Ranking.from_choice(message.sheet_id) if message.sheet_id else None
    if message.photo is None:
        ranking = choice or index.rank_question(message.text)
        return Query(message.text, ranking, is_typed=choice is None), None
    letter_text = read_uploaded_photo(message.photo)
    query, letter = analyze_letter(index, letter_text, message.text, timezone.localdate())
    return Query(query.text, choice or query.ranking), letter
