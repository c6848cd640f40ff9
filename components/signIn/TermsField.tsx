import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../constants/theme";
import Field from "../kit/Field";
import Icon from "../kit/Icon";
import ListRow from "../kit/ListRow";
import TextLink from "../kit/TextLink";

interface TermsFieldProps {
  value: boolean;
  error?: string;
  onChange: (hasAccepted: boolean) => void;
}

export default function TermsField({ value, error, onChange }: TermsFieldProps) {
  const navigation = useNavigation();
  return (
    <View>
      <Field error={error}>
        <ListRow
          role="checkbox"
          aria-checked={value}
          label="I accept the community rules"
          description="Real photos of me, respect for everyone, and what's private stays private."
          accessory={
            <Icon
              name={value ? "checkbox" : "square-outline"}
              size={26}
              color={value ? "accent" : "muted"}
            />
          }
          onPress={() => onChange(!value)}
        />
      </Field>
      <View style={styles.links}>
        <TextLink label="Community rules" onPress={() => navigation.navigate("CommunityRules")} />
        <TextLink label="Privacy notice" onPress={() => navigation.navigate("PrivacyNotice")} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.gutter },
});
