import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { KioskText, type AnswerSession } from '../../formRenderer';
import { Badge, ScrollArea, spacing, useLayout } from '../../ui';
import type { Section } from './entryProgress';
import { QuestionCard } from './QuestionCard';
import { MAX_COLUMN_WIDTH } from './StaffRendererProvider';
import type { QuestionScroll } from './useQuestionScroll';

interface QuestionListProps extends PropsWithChildren {
  session: AnswerSession;
  sections: Section[];
  scroll: QuestionScroll;
}

/** Every visible question on one scrolling page, below `children`. */
export function QuestionList({
  session,
  sections,
  scroll,
  children,
}: QuestionListProps): ReactNode {
  const { gutter } = useLayout();
  const { definition, visibleQuestions, inputs, errors } = useSnapshot(session.state, {
    sync: true,
  });
  return (
    <ScrollArea
      ref={scroll.scrollRef}
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <View ref={scroll.columnRef} collapsable={false} style={styles.column}>
        {children}
        {definition.description.trim() !== '' && (
          <KioskText variant="help" color="textMuted">
            {definition.description}
          </KioskText>
        )}
        {visibleQuestions.map((question) => {
          const section = sections.find(({ firstQuestionId }) => firstQuestionId === question.id);
          return (
            <View
              key={question.id}
              ref={(view) => scroll.registerQuestion(question.id, view)}
              collapsable={false}
            >
              {section !== undefined && <SectionHeader section={section} />}
              <QuestionCard
                session={session}
                question={question}
                input={inputs[question.id]}
                error={errors[question.id]}
              />
            </View>
          );
        })}
      </View>
    </ScrollArea>
  );
}

function SectionHeader({ section: { title, progress } }: { section: Section }): ReactNode {
  const isComplete = progress.fraction === 1;
  return (
    <View style={styles.sectionHeader}>
      <KioskText variant="question" headingLevel={2} style={styles.sectionTitle}>
        {title}
      </KioskText>
      {progress.text !== '' && (
        <Badge label={progress.text} {...(isComplete && { tone: 'success', icon: 'check' })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingVertical: spacing.md },
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, gap: spacing.sm },
  sectionHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  sectionTitle: { flex: 1 },
});
