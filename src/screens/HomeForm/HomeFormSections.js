import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HomeField } from '../../components/homeForm';
import { Card, Column, Row, SectionHeader } from '../../components/ui';

function FieldList({ form, names }) {
  return names.map((name) => <HomeField key={name} form={form} name={name} />);
}

function OptionalSection({ name, children }) {
  const { t } = useTranslation('homes');
  return (
    <>
      <SectionHeader title={t(`form.sections.${name}`)} detail={t('form.optional')} />
      <Card>{children}</Card>
    </>
  );
}

export function HomeFormSections({ form, isInvestor }) {
  return (
    <>
      <Card>
        <FieldList form={form} names={['address', 'price', 'region']} />
      </Card>
      <OptionalSection name="about">
        <FieldList form={form} names={['area', 'type']} />
        <Row style={styles.pair}>
          {['bedrooms', 'bathrooms'].map((name) => (
            <Column key={name} fill>
              <HomeField form={form} name={name} />
            </Column>
          ))}
        </Row>
        <FieldList form={form} names={['floorAreaSqm', 'energyRating', 'isNewBuild']} />
      </OptionalSection>
      <OptionalSection name="runningCosts">
        <FieldList
          form={form}
          names={['tenure', 'leaseYears', 'serviceCharge', 'groundRent', 'councilTax']}
        />
        {isInvestor && <HomeField form={form} name="expectedRent" />}
      </OptionalSection>
      <OptionalSection name="more">
        <FieldList form={form} names={['features', 'listingUrl']} />
      </OptionalSection>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
