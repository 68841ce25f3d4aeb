import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { estimateBudget } from '../../domain/followUp/estimateBudget';
import {
  applyAnswers,
  computeCurve,
  createWageModel,
  type CurvePoint,
  getWageStep,
  type WageModel,
} from '../../domain/followUp/wageModel';
import type { Profile } from '../../domain/profile/registry';
import { formatNumber } from '../../domain/text/formatNumber';
import { parseAmount } from '../../domain/text/parseAmount';
import { useRelease } from '../../stores/contentStore';
import { useProfile } from '../../stores/profileStore';
import { useToday } from '../useToday';
import { runInChunks } from './runInChunks';

/** The raise that the chart describes until the user enters a wage. */
const EXAMPLE_RAISE = 200;

/** Returns null until the curve of `model` and `wageStep` is complete. */
const useCurve = (model: WageModel, wageStep: number): CurvePoint[] | null => {
  const [curve, setCurve] = useState<{ model: WageModel; step: number; points: CurvePoint[] }>();

  useEffect(
    () =>
      runInChunks(computeCurve(model, wageStep), points =>
        setCurve({ model, step: wageStep, points })
      ),
    [model, wageStep]
  );

  return curve?.model === model && curve.step === wageStep ? curve.points : null;
};

/** Holds a hypothesis in memory; it never writes to the profile store. */
export const useWhatIf = () => {
  const profile = useProfile();
  const release = useRelease();
  const today = useToday();
  const [answers, setAnswers] = useState<Partial<Profile>>({});
  const [wageEntry, setWageEntry] = useState<{ text: string; wage: number | null } | null>(null);

  const { household, before, model, current } = useMemo(() => {
    const profiles = applyAnswers(profile, answers);
    const wageModel = createWageModel(profiles, release, today);
    const { currentWage } = wageModel;
    return {
      household: profiles.household,
      before: estimateBudget(profiles.baseline, release, today),
      model: wageModel,
      current: { wage: currentWage, budget: wageModel.estimateAtWage(currentWage) },
    };
  }, [profile, answers, release, today]);

  const enteredWage = useDeferredValue(wageEntry?.wage) ?? current.wage;
  const isWageChanged = enteredWage !== current.wage;
  const targetWage = isWageChanged ? enteredWage : current.wage + EXAMPLE_RAISE;
  const target = useMemo(
    () => ({ wage: targetWage, budget: model.estimateAtWage(targetWage) }),
    [model, targetWage]
  );
  const curve = useCurve(model, getWageStep(Math.max(current.wage, targetWage)));

  return {
    household,
    before,
    after: isWageChanged ? target.budget : current.budget,
    wageEffect: model.effect,
    /** `current` and `target` are the hypothetical household at two wages. */
    current,
    target,
    curve,
    isChanged: isWageChanged || Object.keys(answers).length > 0,
    wageText: wageEntry?.text ?? formatNumber(current.wage),
    /** Text that is not an amount keeps the last valid wage. */
    setWageText(text: string): void {
      const amount = parseAmount(text);
      setWageEntry(entry => ({
        text,
        wage: amount.isValid ? amount.value : (entry?.wage ?? null),
      }));
    },
    addAnswers(values: Partial<Profile>): void {
      setAnswers(previous => ({ ...previous, ...values }));
    },
    resetHypothesis(): void {
      setAnswers({});
      setWageEntry(null);
    },
  };
};
