import { getSocialNetwork, PROFILE_LIMITS, SOCIAL_NETWORKS } from '@wellmet/core';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Fragment, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { AppText } from '../../ui/elements/AppText';
import { getBrandIcon } from '../../ui/elements/brand-icons';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { InputButton } from '../../ui/inputs/InputButton';
import { Section } from '../../ui/layout/Section';
import { Sheet } from '../../ui/modals/Sheet';
import type { CardFormControl } from './use-card-form';

function formatNumberedLabel(label: string, index: number): string {
  return index === 0 ? label : `${label} ${index + 1}`;
}

/** The card's emails, phones, social handles and links. */
export function ContactFields({ control }: { control: CardFormControl }) {
  const emails = useFieldArray({ control, name: 'emails' });
  const phones = useFieldArray({ control, name: 'phones' });
  const socials = useFieldArray({ control, name: 'socials' });
  const links = useFieldArray({ control, name: 'links' });
  const [isChoosingNetwork, setIsChoosingNetwork] = useState(false);

  function getFieldProps(label: string, onRemove: () => void) {
    const trailing = <InputButton icon={X} label={`Remove ${label}`} onPress={onRemove} />;
    return { control, label, trailing, autoCapitalize: 'none', autoCorrect: false } as const;
  }

  function addSocial(network: string) {
    setIsChoosingNetwork(false);
    socials.append(
      { network, handle: '' },
      { focusName: `socials.${socials.fields.length}.handle` },
    );
  }

  const addActions = [
    {
      label: 'Email',
      isAvailable: emails.fields.length < PROFILE_LIMITS.emailCount,
      onPress: () => emails.append({ value: '' }),
    },
    {
      label: 'Phone',
      isAvailable: phones.fields.length < PROFILE_LIMITS.phoneCount,
      onPress: () => phones.append({ value: '' }),
    },
    {
      label: 'Social',
      isAvailable: socials.fields.length < PROFILE_LIMITS.socialCount,
      onPress: () => setIsChoosingNetwork(true),
    },
    {
      label: 'Link',
      isAvailable: links.fields.length < PROFILE_LIMITS.linkCount,
      onPress: () =>
        links.append({ url: '', label: '' }, { focusName: `links.${links.fields.length}.url` }),
    },
  ];

  return (
    <Section title="Contact details">
      {emails.fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          name={`emails.${index}.value`}
          icon={Mail}
          inputMode="email"
          {...getFieldProps(formatNumberedLabel('Email', index), () => emails.remove(index))}
        />
      ))}
      {phones.fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          name={`phones.${index}.value`}
          icon={Phone}
          inputMode="tel"
          {...getFieldProps(formatNumberedLabel('Phone', index), () => phones.remove(index))}
        />
      ))}
      {socials.fields.map(({ id, network }, index) => (
        <FormTextField
          key={id}
          name={`socials.${index}.handle`}
          icon={getBrandIcon(network)}
          inputMode="email"
          placeholder="Username or link"
          {...getFieldProps(getSocialNetwork(network)?.name ?? network, () =>
            socials.remove(index),
          )}
        />
      ))}
      {links.fields.map(({ id }, index) => (
        <Fragment key={id}>
          <FormTextField
            name={`links.${index}.url`}
            icon={Link}
            inputMode="url"
            placeholder="example.com"
            {...getFieldProps(formatNumberedLabel('Link', index), () => links.remove(index))}
          />
          <FormTextField
            control={control}
            name={`links.${index}.label`}
            label={`${formatNumberedLabel('Link', index)} title`}
            placeholder="Optional, like “Portfolio”"
          />
        </Fragment>
      ))}
      <ChipGroup>
        {addActions
          .filter(({ isAvailable }) => isAvailable)
          .map(({ label, onPress }) => (
            <Chip
              key={label}
              icon={Plus}
              label={label}
              accessibilityLabel={`Add ${label.toLowerCase()}`}
              onPress={onPress}
            />
          ))}
      </ChipGroup>
      {links.fields.length >= PROFILE_LIMITS.linkCount && (
        <AppText variant="small" tone="muted">
          A card holds up to {PROFILE_LIMITS.linkCount} links.
        </AppText>
      )}
      {isChoosingNetwork && (
        <Sheet title="Add a social profile" onClose={() => setIsChoosingNetwork(false)}>
          <ChipGroup>
            {SOCIAL_NETWORKS.map(({ id, name }) => (
              <Chip key={id} icon={getBrandIcon(id)} label={name} onPress={() => addSocial(id)} />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </Section>
  );
}
