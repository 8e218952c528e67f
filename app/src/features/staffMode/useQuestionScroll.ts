import { useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ScrollAreaHandle } from '../../ui';

type ViewHandle = ComponentRef<typeof View>;

export interface QuestionScroll {
  scrollRef: RefObject<ScrollAreaHandle | null>;
  /** The view inside the scroll area that contains every question. */
  columnRef: RefObject<ViewHandle | null>;
  registerQuestion(questionId: string, view: ViewHandle | null): void;
  scrollToQuestion(questionId: string): void;
}

export function useQuestionScroll(): QuestionScroll {
  const scrollRef = useRef<ScrollAreaHandle>(null);
  const columnRef = useRef<ViewHandle>(null);
  const questionViews = useRef(new Map<string, ViewHandle | null>());
  return {
    scrollRef,
    columnRef,
    registerQuestion(questionId, view) {
      questionViews.current.set(questionId, view);
    },
    scrollToQuestion(questionId) {
      const view = questionViews.current.get(questionId);
      if (view && columnRef.current) {
        view.measureLayout(columnRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
      }
    },
  };
}
