import { QUERY_MAX_LENGTH } from "@centrespot/core/limits";
import { Field, type FieldProps } from "components/Field";

/** A field for a search or filter query: limited in length, with the keyboard's corrections disabled. */
export function QueryField(props: FieldProps) {
  return (
    <Field
      {...props}
      maxLength={QUERY_MAX_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
    />
  );
}
