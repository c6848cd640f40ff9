import { useRef, useState } from "react";
import { Pressable, StyleSheet, TextInput, View } from "react-native";
import { colors, radii, spacing, typography } from "../../constants/theme";
import { MAX_MESSAGE_LENGTH } from "../../domain/limits";
import { countCharacters, hasVisibleCharacter, normalizeText } from "../../domain/text";
import { formatCount } from "../../util/formatting";
import AppText from "../kit/AppText";
import IconButton from "../kit/IconButton";
import { getPlatformInputProps, platformInputStyle } from "./composerInput";

interface ComposerProps {
  initialText: string;
  /** Receives null when the text box is empty. */
  onDraftChange: (text: string | null) => void;
  onSend: (body: string) => void;
}

const COUNTER_THRESHOLD = 0.9 * MAX_MESSAGE_LENGTH;
const CONTROL_HEIGHT = 48;

export default function Composer({ initialText, onDraftChange, onSend }: ComposerProps) {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const body = normalizeText(text);
  const characterCount = countCharacters(body);
  // Longer text is kept and refused, so that a paste is never cut.
  const excessCount = characterCount - MAX_MESSAGE_LENGTH;
  const canSend = hasVisibleCharacter(body) && excessCount <= 0;

  const focusInput = () => inputRef.current?.focus();

  function changeText(newText: string) {
    setText(newText);
    onDraftChange(newText === "" ? null : newText);
  }

  function sendText() {
    if (!canSend) return;
    onSend(body);
    changeText("");
  }

  return (
    <View style={styles.composer}>
      {characterCount >= COUNTER_THRESHOLD && (
        <AppText
          variant="counter"
          color={excessCount > 0 ? "danger" : "muted"}
          style={styles.counter}
        >
          {excessCount > 0 && `${formatCount(excessCount, "character")} too long · `}
          {characterCount.toLocaleString("en")} / {MAX_MESSAGE_LENGTH.toLocaleString("en")}
        </AppText>
      )}
      <View style={styles.controls}>
        <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.field}>
          <TextInput
            ref={inputRef}
            aria-label="Message"
            placeholder="Message"
            multiline
            value={text}
            onChangeText={changeText}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={[styles.input, platformInputStyle]}
            {...getPlatformInputProps(sendText)}
          />
        </Pressable>
        <IconButton
          icon="arrow-up"
          label="Send"
          color="page"
          background="accent"
          isDisabled={!canSend}
          onPress={() => {
            sendText();
            focusInput();
          }}
          style={styles.sendButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  counter: { textAlign: "right" },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  field: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  input: {
    minHeight: CONTROL_HEIGHT - 2 * spacing.sm,
    maxHeight: 112,
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: 6,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The caret shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  sendButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
