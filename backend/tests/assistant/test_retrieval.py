import threading

import pytest

from apps.assistant.answers import build_follow_up_reply
from apps.assistant.retrieval import cache
from apps.assistant.retrieval.classifier import SheetClassifier
from apps.assistant.retrieval.index import Query
from apps.assistant.retrieval.tokenizer import Tokenizer, encode_phonetically, split_words
from apps.content.selectors import AssistantContent, get_assistant_content
from tests.assistant.factories import build_sheets
from tests.concurrency import run_concurrently
from tests.content.factories import create_active_release
from tests.content.samples import copy_sample_sections


@pytest.mark.parametrize("text", ["le RSA", "le r s a", "le R.S.A.", "le r-s-a"])
def test_dictated_letters_are_joined(text):
    assert split_words(text) == ["le", "rsa"]


def test_elided_words_are_not_an_acronym():
    assert split_words("il y a l’aide") == ["il", "y", "a", "l", "aide"]


@pytest.mark.parametrize("words", [("caution", "kosion"), ("allocations", "alokation")])
def test_words_that_sound_alike_share_a_key(words):
    assert encode_phonetically(words[0]) == encode_phonetically(words[1])


def test_synonym_matches_any_case_accent_or_number():
    tokenizer = Tokenizer({"pôle emploi": "France Travail"})

    assert tokenizer.extract_terms("les POLES emploi") == ["poles", "emploi", "france", "travail"]


def test_search_list_questions_train_their_sheet():
    questions = {"birth_bonus": ["acheter une poussette"], "unpublished": ["poussette"]}
    content = AssistantContent("1", build_sheets(), {"extra": {"questions": questions}})

    ranking = SheetClassifier(content).rank_question("poussette")

    assert ranking.best_sheet_ids[0] == "birth_bonus"


def test_release_of_one_sheet_can_be_searched():
    content = AssistantContent("1", {"rsa": build_sheets()["rsa"]}, {})

    assert SheetClassifier(content).rank_question("demander le RSA").outcome == "answer"


def test_previous_classifier_answers_until_the_next_is_trained(monkeypatch):
    first_content, second_content = (AssistantContent(version, {}, {}) for version in "12")
    may_finish = threading.Event()

    def train(content):
        if content is second_content:
            may_finish.wait(timeout=10)
        return f"classifier {content.version}"

    monkeypatch.setattr(cache, "SheetClassifier", train)
    classifier_cache = cache.ClassifierCache()
    classifier_cache.get_classifier(first_content)

    during_training = classifier_cache.get_classifier(second_content)
    may_finish.set()
    classifier_cache._training.result()

    assert during_training == "classifier 1"
    assert classifier_cache.get_classifier(second_content) == "classifier 2"


@pytest.mark.parametrize(
    ("sheet_id", "text", "expected_sheet_id", "expected_word"),
    [
        ("rsa", "et pour un couple ?", "rsa", "couple"),
        ("rsa", "et si on me le refuse ?", "rsa", "refus"),
        ("housing_aid", "et en colocation ?", "housing_aid", "coloca"),
        ("housing_aid", "et pour un étudiant ?", "student_housing_aid", "étudiant"),
        ("rental_deposit", "il y a des pénalités ?", "rental_deposit", "pénalité"),
        ("rental_deposit", "et dans quel délai ?", "rental_deposit", "délai"),
    ],
)
def test_follow_up_on_the_real_sheets(
    directory_index, sheet_id, text, expected_sheet_id, expected_word
):
    query = Query(text, directory_index.rank_question(text), is_typed=True)

    reply = build_follow_up_reply(
        directory_index, query, first_sheet_id=sheet_id, current_sheet_id=sheet_id
    )

    assert reply.sheet_id == expected_sheet_id
    assert expected_word in reply.text


@pytest.mark.django_db(transaction=True)
def test_simultaneous_requests_share_one_rendering_of_the_sheets():
    create_active_release(**copy_sample_sections())

    contents = run_concurrently(lambda _: get_assistant_content(), range(4))

    assert len(set(contents)) == 1


def test_simultaneous_rankings_equal_sequential_ones():
    sheets = build_sheets()
    classifier = SheetClassifier(AssistantContent("1", sheets, {}))
    questions = [text for sheet in sheets.values() for text in sheet["sampleQuestions"]]

    rankings = run_concurrently(classifier.rank_question, questions)

    assert rankings == [classifier.rank_question(question) for question in questions]
