"""Turns a ranking into the reply to a first message or to a follow-up."""

from apps.assistant.errors import NewTopicRequiredError
from apps.assistant.replies import Answer, Candidates, NoSheet, Reply
from apps.assistant.retrieval.index import Query, SheetIndex
from apps.assistant.retrieval.ranking import Outcome


def build_first_reply(index: SheetIndex, query: Query) -> Reply:
    """An answer quotes the sheet's short answer, then the section that addresses the query."""
    match query.ranking.outcome:
        case Outcome.NO_SHEET:
            return NoSheet()
        case Outcome.CANDIDATES:
            return Candidates(query.ranking.best_sheet_ids)
        case Outcome.ANSWER:
            sheet_id = query.ranking.best_sheet_ids[0]
            passages = [index.get_summary(sheet_id), index.find_passage(sheet_id, query.text)]
            return Answer(sheet_id, "\n\n".join(dict.fromkeys(filter(None, passages))))


def build_follow_up_reply(
    index: SheetIndex, query: Query, *, first_sheet_id: str, current_sheet_id: str
) -> Reply:
    """Raise NewTopicRequiredError when only a sheet outside the topic answers `query`."""
    linked_ids = index.sheets.get(first_sheet_id, {}).get("relatedSheetIds", [])
    topic_sheet_ids = {first_sheet_id, *linked_ids}
    ranking = query.ranking
    passage = index.find_passage(current_sheet_id, query.text)
    if passage and ranking.outcome is not Outcome.ANSWER:
        return Answer(current_sheet_id, passage)
    if ranking.outcome is Outcome.NO_SHEET:
        return NoSheet()
    sheet_id = ranking.best_sheet_ids[0]
    if sheet_id not in topic_sheet_ids:
        raise NewTopicRequiredError
    return Answer(sheet_id, index.find_passage(sheet_id, query.text) or index.get_summary(sheet_id))
