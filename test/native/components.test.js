import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { Figure } from '../../frontend/src/components/content/Figure.js';
import { EssayText } from '../../frontend/src/components/content/EssayText.js';
import { RichText } from '../../frontend/src/components/content/RichText.js';
import { FieldError } from '../../frontend/src/components/forms/FieldError.js';
import { ContentScrollView } from '../../frontend/src/components/ui/ContentScrollView.js';
import { FONTS } from '../../frontend/src/styles/tokens.js';

describe('a figure label', () => {
  const svg = '<svg viewBox="0 0 100 50"><text x="5" y="20">x &lt; 3</text></svg>';
  const renderFigure = () => render(<Figure figure={{ svg, width: 100, height: 50 }} />);

  test('has its entities decoded', () => {
    expect(renderFigure().root.findByType('RNSVGTSpan').props.content).toBe('x < 3');
  });

  test('inherits the app font', () => {
    const { font } = renderFigure().root.findByType('RNSVGGroup').props;
    expect(font.fontFamily).toBe(FONTS.regular);
  });
});

describe('text with quotes and maths', () => {
  const text = 'So "x = 5" holds';
  const exactMatch = { normalizer: (value) => value };

  test('is typeset when it comes from the course', () => {
    render(<RichText text={text} />);
    expect(screen.getByText('So “x\u00a0=\u00a05” holds', exactMatch)).toBeOnTheScreen();
  });

  test('stays as typed when a user wrote it', () => {
    render(<EssayText essay={{ prompt: 'An argument.', body: text, wordCount: 5 }} />);
    expect(screen.getByText(text, exactMatch)).toBeOnTheScreen();
  });
});

if (Platform.OS === 'ios') {
  test('VoiceOver reads a field error', () => {
    render(<FieldError message="Enter your name." />);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter your name.',
      { queue: true },
    );
  });

  describe('when the keyboard shortens a scroll view to 300 points', () => {
    /** Returns the mock of `scrollTo`. The focused field is 100 points high. */
    function openKeyboard({ fieldTop }) {
      const ref = createRef();
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
        measureLayout: (_content, onMeasure) => onMeasure(0, fieldTop, 320, 100),
      });
      render(<ContentScrollView ref={ref} />);
      ref.current.scrollTo.mockClear();
      fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: 300 } } });
      return ref.current.scrollTo;
    }

    test('a covered field scrolls into view', () => {
      expect(openKeyboard({ fieldTop: 400 })).toHaveBeenCalledWith({ y: 216 });
    });

    test('a visible field stays where it is', () => {
      expect(openKeyboard({ fieldTop: 50 })).not.toHaveBeenCalled();
    });
  });
}
