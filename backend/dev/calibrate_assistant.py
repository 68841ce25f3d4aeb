"""Fit the weights of the assistant's classifier, and print its cross-validation scores.

Each fold holds out a quarter of the sample questions and of the exclusions.
"""

import os
from dataclasses import replace
from pathlib import Path

import django
import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax
from sklearn.linear_model import LogisticRegression

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "dev.settings")
django.setup()

from apps.assistant.evaluation import read_directory_content, score_rankings  # noqa: E402
from apps.assistant.management.commands.evaluate_questions import read_question_cases  # noqa: E402
from apps.assistant.retrieval.classifier import SheetClassifier, Signals  # noqa: E402
from apps.content.selectors import AssistantContent  # noqa: E402

FOLD_COUNT = 4
TUNING_PATH = Path(__file__).parents[1] / "tests" / "assistant" / "data" / "questions.jsonl"

Case = tuple[str, list[str]]


def split_fold(content: AssistantContent, fold: int) -> tuple[AssistantContent, list[Case]]:
    held_out_cases: list[Case] = []

    def hold_out_texts(texts: list[str], sheet_ids: list[str]) -> list[str]:
        held_out_cases.extend((text, sheet_ids) for text in texts[fold::FOLD_COUNT])
        return [text for index, text in enumerate(texts) if index % FOLD_COUNT != fold]

    sheets = {
        sheet_id: sheet | {"sampleQuestions": hold_out_texts(sheet["sampleQuestions"], [sheet_id])}
        for sheet_id, sheet in content.sheets.items()
    }
    search_lists = {
        list_id: item | {"exclusions": hold_out_texts(item.get("exclusions", []), [])}
        for list_id, item in content.search_lists.items()
    }
    return replace(content, sheets=sheets, search_lists=search_lists), held_out_cases


def print_weights(samples: list[tuple[Signals, list[str]]], sheet_ids: list[str]) -> None:
    by_sheet = np.array([signals.by_sheet for signals, ids in samples if ids])
    labels = [sheet_ids.index(ids[0]) for _, ids in samples if ids]
    sheet_fit = minimize(
        lambda weights: -log_softmax(by_sheet @ weights, 1)[range(len(labels)), labels].mean(),
        np.ones(by_sheet.shape[2]),
    )
    coverage_fit = LogisticRegression(C=100, fit_intercept=False, max_iter=1000).fit(
        [signals.coverage for signals, _ in samples], [bool(ids) for _, ids in samples]
    )
    print("SHEET_WEIGHTS", sheet_fit.x.round(2).tolist())
    print("COVERAGE_WEIGHTS", coverage_fit.coef_[0].round(2).tolist())


def main() -> None:
    content = read_directory_content()
    samples, rankings = [], []
    for fold in range(FOLD_COUNT):
        training_content, cases = split_fold(content, fold)
        classifier = SheetClassifier(training_content)
        samples += [(classifier.measure_signals(text), ids) for text, ids in cases]
        rankings += [(classifier.rank_question(text), ids) for text, ids in cases]
    print(score_rankings(rankings))

    classifier = SheetClassifier(content)
    samples += [
        (classifier.measure_signals(case["question"]), case["acceptableSlugs"])
        for case in read_question_cases(TUNING_PATH)
    ]
    print_weights(samples, list(content.sheets))


if __name__ == "__main__":
    main()
