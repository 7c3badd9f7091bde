import { useContext, type ReactElement, type ReactNode } from 'react';
import { piecesOf, type Piece } from '@/domain/questions/markup';
import { KEY_WORDS } from '@/domain/questions/sounds';
import { NBSP } from '@/domain/common/text';
import { LearningToRead, Span, Txt, type TxtProps } from './Txt';

/** A child who is learning to read sees each sound with its key word's picture. */
function shown({ kind, text }: Piece, learningToRead: boolean): string {
  const picture = learningToRead && kind === 'sound' && KEY_WORDS[text]?.picture;
  return picture ? `${text}${NBSP}${picture}` : text;
}

/** A prompt, a reason or a line of a lesson. What it cites or stresses is set in colour, without its marks. */
export function Marked({
  children,
  ...rest
}: Omit<TxtProps, 'children'> & { children: string }): ReactElement {
  const learningToRead = useContext(LearningToRead);
  const pieces = piecesOf(children).map((piece, i): ReactNode => {
    if (piece.kind === 'prose' && !piece.bold) return piece.text;
    return (
      <Span key={i} bold color="info" underlined={piece.bold && piece.kind !== 'prose'}>
        {shown(piece, learningToRead)}
      </Span>
    );
  });
  return (
    <Txt french {...rest}>
      {pieces}
    </Txt>
  );
}
