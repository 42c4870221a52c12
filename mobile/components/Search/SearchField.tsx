import { QUERY_MAX_LENGTH } from "@centrespot/core/limits";
import { Button } from "components/Button";
import { Field, type FieldProps } from "components/Field";
import { Footnote } from "components/Footnote";
import type { Search } from "hooks/Search/useSearch";
import { useOnline } from "hooks/useOnline";

interface Props extends Pick<
  FieldProps,
  "ref" | "label" | "placeholder" | "onFocus"
> {
  search: Search<unknown>;
}

export function SearchField({ search, ...field }: Props) {
  const online = useOnline();
  const submit = () => search.submit(search.text);
  return (
    <Field
      {...field}
      value={search.text}
      error={search.error}
      onChangeText={search.type}
      onSubmitEditing={submit}
      maxLength={QUERY_MAX_LENGTH}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      action={
        <Button
          title="Search"
          label={`Search ${field.label.toLowerCase()}`}
          disabled={!online}
          onPress={submit}
        />
      }
    />
  );
}

export function OfflineSearchNote() {
  return useOnline() ? null : <Footnote>Search needs a connection.</Footnote>;
}
