"""Turns a ranking into the reply to a first message or to a follow-up."""

from apps.assistant.errors import NewTopicRequiredError
from apps.assistant.letters.analysis import SCAM_SHEET_ID
from apps.assistant.replies import Answer, Candidates, NoSheet, Reply
from apps.assistant.retrieval.index import Query, SheetIndex
from apps.assistant.retrieval.ranking import Outcome, Ranking

# A follow-up with fewer subject words, such as « et pour un couple ? », relies on its context.
MIN_STANDALONE_STEM_COUNT = 3
MIN_MATCHED_SHARE = 0.5
OFF_TOPIC_COVERAGE = 0.05


def build_first_reply(index: SheetIndex, query: Query) -> Reply:
    """An answer quotes the sheet's short answer, then the section that addresses the query."""
    match query.ranking.outcome:
        case Outcome.NO_SHEET:
            return NoSheet()
        case Outcome.CANDIDATES:
            return Candidates(query.ranking.best_sheet_ids)
        case Outcome.ANSWER:
            sheet_id = query.ranking.best_sheet_ids[0]
            summary = index.get_summary(sheet_id)
            passage = index.match_passage(sheet_id, query.text).markdown or summary
            return Answer(sheet_id, summary if passage == summary else f"{summary}\n\n{passage}")


def build_follow_up_reply(
    index: SheetIndex, query: Query, *, first_sheet_id: str, current_sheet_id: str
) -> Reply:
    """Raise NewTopicRequiredError when only a sheet outside the topic answers `query`."""
    linked_ids = index.sheets.get(first_sheet_id, {}).get("relatedSheetIds", [])
    # A scam warning is never withheld.
    topic_sheet_ids = {first_sheet_id, *linked_ids, SCAM_SHEET_ID}
    ranking = query.ranking
    if query.is_typed and current_sheet_id in index.sheets:
        ranking = _rank_in_context(index, query, current_sheet_id, topic_sheet_ids)

    if ranking.outcome is Outcome.NO_SHEET:
        return NoSheet()
    sheet_id = ranking.best_sheet_ids[0]
    if sheet_id not in topic_sheet_ids:
        raise NewTopicRequiredError
    candidate_ids = tuple(key for key in ranking.best_sheet_ids if key in topic_sheet_ids)
    if ranking.outcome is Outcome.CANDIDATES and len(candidate_ids) > 1:
        return Candidates(candidate_ids)
    passage = index.match_passage(sheet_id, query.text).markdown
    return Answer(sheet_id, passage or index.get_summary(sheet_id))


def _rank_in_context(
    index: SheetIndex, query: Query, current_sheet_id: str, topic_sheet_ids: set[str]
) -> Ranking:
    """Prefer the current sheet, unless the message alone clearly names another subject."""
    ranking = query.ranking
    match = index.match_passage(current_sheet_id, query.text)
    stems = index.extract_subject_stems(query.text)
    current_sheet = Ranking.from_choice(current_sheet_id)
    is_fully_matched = match.markdown is not None and match.matched_share == 1
    if is_fully_matched and match.is_heading_match:
        return current_sheet

    # « Et pour un étudiant ? » names the title of a linked sheet.
    for sheet_id in sorted(topic_sheet_ids & index.sheets.keys() - {current_sheet_id}):
        title_stems = index.extract_subject_stems(index.sheets[sheet_id]["title"])
        if len(stems & title_stems) > MIN_MATCHED_SHARE * len(stems):
            return Ranking.from_choice(sheet_id)

    if is_fully_matched:
        return current_sheet
    if ranking.outcome is Outcome.ANSWER:
        return ranking
    is_standalone = len(stems) >= MIN_STANDALONE_STEM_COUNT
    if is_standalone and ranking.coverage < OFF_TOPIC_COVERAGE:
        return ranking
    if match.markdown and match.matched_share >= MIN_MATCHED_SHARE:
        return current_sheet
    if is_standalone or ranking.outcome is Outcome.NO_SHEET:
        return ranking
    return current_sheet
