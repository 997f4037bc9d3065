import { useController } from 'react-hook-form';

/**
 * Lets an input be used in two ways: with `value`, `onChange` and `error`, or bound to a
 * react-hook-form form with `control` and `name`.
 */
export function formInput(Input) {
  function BoundInput({ control, name, onChange, ...props }) {
    const { field, fieldState } = useController({ control, name });
    function change(value) {
      field.onChange(value);
      onChange?.(value);
    }
    return (
      <Input
        value={field.value}
        error={fieldState.error?.message}
        inputRef={field.ref}
        onBlur={field.onBlur}
        {...props}
        onChange={change}
      />
    );
  }
  return function FormInput(props) {
    return props.control ? <BoundInput {...props} /> : <Input {...props} />;
  };
}
